import { MEGABYTE } from '@/lib/limits';

/**
 * AsyncStorage 2.2 as its three implementations really write, one durable step at a time:
 * - android: each call is one SQLite transaction, in 6 MB, and a row over 2 MB cannot be read;
 * - ios: a row over 1,024 characters is a file, the rest share an index that is saved last, and
 *   both are read back from memory even when their write failed; a row that cannot be read is
 *   reported once and then forgotten;
 * - web: each key is written on its own, and the others go on after one fails.
 */
export const SYSTEMS = ['android', 'ios', 'web'] as const;

const CAPACITY = { android: 6 * MEGABYTE, ios: Infinity, web: 5 * MEGABYTE };
const WHEN_FULL = {
  android: 'database or disk is full (code 13 SQLITE_FULL)',
  ios: 'Failed to write value.',
  web: 'Setting the value exceeded the quota.',
};
const IN_FILE = Symbol('in a file');

let index, savedIndex, files, cache;

const sizeOf = (rows) =>
  [...rows].reduce((sum, [key, text]) => sum + key.length + (text.length ?? 0), 0);

export const storage = {
  system: 'android',
  capacity: 0,
  /** Durable steps taken, and characters handed over, since the last restart. */
  steps: 0,
  written: 0,
  /** The app dies in place of this step. */
  crashAt: Infinity,
  crashed: false,
  refusesStep: (_step: number) => false,
  refusesRead: (_key: string) => false,

  reset(system = 'android', rows = {}) {
    Object.assign(storage, { system, capacity: CAPACITY[system] });
    savedIndex = new Map(Object.entries(rows));
    files = new Map();
    storage.restart();
  },

  /** Forgets all that was not durable, and every fault. */
  restart() {
    const never = () => false;
    const faults = { crashAt: Infinity, crashed: false, refusesStep: never, refusesRead: never };
    Object.assign(storage, { steps: 0, written: 0, ...faults });
    index = new Map(savedIndex);
    cache = new Map();
  },

  /** What would be there after a power cut. */
  rows: () =>
    Object.fromEntries(
      [...savedIndex].map(([key, text]) => [key, text === IN_FILE ? files.get(key) : text]),
    ),

  size: () => sizeOf(savedIndex) + sizeOf(files),
};

function alive() {
  if (storage.crashed) throw new Error('The app is gone.');
}

function step(nextIndex, nextFiles = files) {
  storage.crashed ||= storage.steps >= storage.crashAt;
  alive();
  if (storage.refusesStep(storage.steps++)) throw new Error('Failed to write.');
  const size = sizeOf(nextIndex) + sizeOf(nextFiles);
  if (size > storage.capacity && size > storage.size()) {
    throw new Error(WHEN_FULL[storage.system]);
  }
  savedIndex = new Map(nextIndex);
  files = nextFiles;
}

function changed(rows, pairs) {
  const next = new Map(rows);
  for (const [key, text] of pairs) {
    if (text === null) next.delete(key);
    else next.set(key, text);
  }
  return next;
}

function writeAtOnce(pairs) {
  step(changed(index, pairs));
  index = new Map(savedIndex);
}

function writeIosEntry([key, text]) {
  if (text?.length > 1024) {
    cache.set(key, text);
    step(savedIndex, changed(files, [[key, text]]));
    index.set(key, IN_FILE);
    return;
  }
  const hadFile = index.get(key) === IN_FILE;
  index = changed(index, [[key, text]]);
  cache.delete(key);
  if (hadFile) step(savedIndex, changed(files, [[key, null]]));
}

async function write(pairs) {
  alive();
  storage.written += pairs.reduce((sum, [, text]) => sum + (text?.length ?? 0), 0);
  const parts = {
    android: () => [() => writeAtOnce(pairs)],
    web: () => pairs.map((pair) => () => writeAtOnce([pair])),
    ios: () => [...pairs.map((pair) => () => writeIosEntry(pair)), () => step(index)],
  }[storage.system]();
  const errors = [];
  for (const part of parts) {
    try {
      part();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) throw errors[0];
}

function read(key) {
  alive();
  const forgets = storage.system === 'ios';
  if (storage.refusesRead(key) && (!forgets || index.delete(key))) {
    throw new Error('Failed to read.');
  }
  const text = index.get(key) === IN_FILE ? (cache.get(key) ?? files.get(key)) : index.get(key);
  if (storage.system === 'android' && text?.length > 2 * MEGABYTE) throw new Error('Row too big.');
  return text ?? null;
}

export default {
  getItem: async (key) => read(key),
  multiGet: async (keys) => keys.map((key) => [key, read(key)]),
  async getAllKeys() {
    read('');
    return [...index.keys()];
  },
  setItem: (key, text) => write([[key, text]]),
  multiSet: write,
  removeItem: (key) => write([[key, null]]),
  multiRemove: (keys) => write(keys.map((key) => [key, null])),
};
