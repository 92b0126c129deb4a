import { useCallback, useLayoutEffect, useRef } from 'react';

/**
 * One function for a component's whole life, which calls the newest `callback`. Worklets and
 * memoised pins can hold on to it. Not for use during a render.
 */
export function useStableCallback<Args extends unknown[]>(callback?: (...args: Args) => void) {
  const newest = useRef(callback);
  useLayoutEffect(() => {
    newest.current = callback;
  });
  return useCallback((...args: Args) => newest.current?.(...args), []);
}
