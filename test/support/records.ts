import { flushRecords } from '@/store/health';
import { openRecords } from '@/store/open';

import { storage } from '../fakes/recordStorage';

// For tests that put `fakes/recordStorage` in AsyncStorage's place.

let running = [];

/** Opens another copy of the app's records on the same storage. */
export async function launch() {
  const { store, loaded, close } = openRecords();
  const app = {
    dispatch: store.dispatch,
    select: (selector, ...rest) => selector(store.getState(), ...rest),
    records: () => store.getState().records,
    health: () => store.getState().health,
    flush: () => store.dispatch(flushRecords()),
    close,
  };
  running.push(app);
  await loaded;
  return app;
}

/** Lets every write that has begun come to its end, without asking for another. */
export const idle = () => new Promise(jest.requireActual('timers').setImmediate);

export async function quit() {
  await idle();
  running.forEach((app) => app.close());
  running = [];
}

export async function relaunch() {
  await quit();
  storage.restart();
  return launch();
}

export const ids = (count: number, prefix = 'marker') =>
  Array.from({ length: count }, (_, index) => `${prefix}-${index}`);

/** What an unfinished change has left in storage. */
export const leftovers = () =>
  Object.keys(storage.rows()).filter((key) => /^records\/(staged|commit)/.test(key));
