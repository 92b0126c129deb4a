import { openDB, type DBSchema } from 'idb';
import once from 'lodash/once';
import sumBy from 'lodash/sumBy';

import { HEAD_LENGTH, type Files, type KeptFile } from './files.types';

const STORE = 'files';
const NOTES = 'notes';

/** A file is one record under its path, and a folder is the paths that start with its own. */
interface Schema extends DBSchema {
  [STORE]: { key: string; value: Blob };
  [NOTES]: { key: string; value: string };
}

const database = once(() =>
  openDB<Schema>('wildmark-files', 1, {
    upgrade(created) {
      created.createObjectStore(STORE);
      created.createObjectStore(NOTES);
    },
  }),
);

const noteChanges = new BroadcastChannel('wildmark-notes');

const inside = (folder: string) => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
const kept = (blob: Blob): KeptFile => ({ size: blob.size, open: () => URL.createObjectURL(blob) });
const get = async (path: string) => (await database()).get(STORE, path);

async function read(path: string) {
  const blob = await get(path);
  if (!blob) throw new Error(`${path} does not exist.`);
  return blob;
}

async function put(path: string, blob: Blob) {
  await (await database()).put(STORE, blob, path);
}

export const files: Files = {
  readText: async (path) => (await read(path)).text(),
  readBytes: async (path) => new Uint8Array(await (await read(path)).arrayBuffer()),
  write: (path, text) => put(path, new Blob([text])),

  async writeChunks(path, chunks) {
    const parts: Blob[] = [];
    for await (const chunk of chunks) parts.push(new Blob([chunk]));
    await put(path, new Blob(parts));
  },

  // Not in localStorage, where a tab can read an old value after another tab has written it.
  async writeNote(name, text) {
    await (await database()).put(NOTES, text, name);
    noteChanges.postMessage(name);
  },

  readNote: async (name) => (await database()).get(NOTES, name),

  watchNote(name, onChange) {
    const listener = ({ data }: MessageEvent) => data === name && onChange();
    noteChanges.addEventListener('message', listener);
    return () => noteChanges.removeEventListener('message', listener);
  },

  async moveFolder(from, to) {
    const { store, done } = (await database()).transaction(STORE, 'readwrite');
    const move = async () => {
      for await (const { key, value } of store.iterate(inside(from))) {
        await store.put(value, to + key.slice(from.length));
      }
      await store.delete(inside(from));
    };
    await Promise.all([move(), done]);
  },

  async remove(path) {
    const { store, done } = (await database()).transaction(STORE, 'readwrite');
    await Promise.all([store.delete(path), store.delete(inside(path)), done]);
  },

  async list(folder) {
    const paths = await (await database()).getAllKeys(STORE, inside(folder));
    return [...new Set(paths.map((path) => path.slice(folder.length + 1).replace(/\/.*/, '')))];
  },

  survey: async (folder) => ({
    names: await files.list(folder),
    bytes: sumBy(await (await database()).getAll(STORE, inside(folder)), 'size'),
  }),

  async find(path) {
    const blob = await get(path);
    return blob && kept(blob);
  },

  async download(url, path, { signal, inspect }) {
    const response = await fetch(url, { signal, cache: 'no-store' });
    if (!response.ok) return response.status;
    const bytes = new Uint8Array(await response.arrayBuffer());
    inspect(bytes.subarray(0, HEAD_LENGTH));
    const blob = new Blob([bytes], { type: response.headers.get('content-type') ?? '' });
    await put(path, blob);
    return kept(blob);
  },

  release: (uri) => URL.revokeObjectURL(uri),
  exclusively: async (work) => navigator.locks.request('wildmark-files', work),
};
