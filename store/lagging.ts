import debounce from 'lodash/debounce';

import type { AppStore } from './store';

/** Longer than the animation that answers a tap. */
const LAG_MS = 400;

/** The same store, whose subscribers can be told late. What is read from it is always current. */
export function createLaggingView(store: AppStore) {
  const untold = new Set<() => void>();
  let lagging = false;

  const tell = () => untold.forEach((listener) => untold.delete(listener) && listener());
  const tellLater = debounce(tell, LAG_MS);

  function subscribe(listener: () => void) {
    const stop = store.subscribe(() => {
      if (!lagging) return listener();
      untold.add(listener);
      tellLater();
    });
    return () => {
      stop();
      untold.delete(listener);
    };
  }

  function setLagging(lags: boolean) {
    lagging = lags;
    if (!lags) tell();
  }

  return { view: { ...store, subscribe }, setLagging };
}
