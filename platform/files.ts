import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import noop from 'lodash/noop';
import once from 'lodash/once';
import uniqueId from 'lodash/uniqueId';
import pLimit from 'p-limit';

import { HEAD_LENGTH, type Files, type KeptFile } from './files.types';

const INCOMING = 'incoming';

const root = once(() => Paths.document.uri);
const fileAt = (path: string) => new File(root() + path);
const folderAt = (path: string) => new Directory(root() + path);
const kept = (file: File): KeptFile => ({ size: file.size, open: () => file.uri });

function withParents<Item extends File | Directory>(item: Item): Item {
  item.parentDirectory.create({ intermediates: true, idempotent: true });
  return item;
}

function remove(path: string) {
  [fileAt(path), folderAt(path)].find((item) => item.exists)?.delete();
}

function headOf(file: File) {
  const handle = file.open();
  try {
    return handle.readBytes(HEAD_LENGTH);
  } finally {
    handle.close();
  }
}

const clearAbandonedDownloads = once(() => remove(INCOMING));

export const files: Files = {
  readText: (path) => fileAt(path).text(),
  readBytes: (path) => fileAt(path).bytes(),
  write: async (path, text) => withParents(fileAt(path)).write(text),

  async writeChunks(path, chunks) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    // Appending without a handle meets a full disk with an Objective-C exception on iOS.
    const handle = file.open();
    try {
      for await (const chunk of chunks) handle.writeBytes(chunk);
    } finally {
      handle.close();
    }
  },

  writeNote: (name, text) => AsyncStorage.setItem(`files/${name}`, text),
  readNote: async (name) => (await AsyncStorage.getItem(`files/${name}`)) ?? undefined,
  watchNote: () => noop,

  moveFolder: async (from, to) => folderAt(from).move(withParents(folderAt(to))),
  remove: async (path) => remove(path),

  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map(({ name }) => name) : [];
  },

  async survey(path) {
    // `list()` would build a native object for each file.
    const info = folderAt(path).info();
    return { names: info.files ?? [], bytes: info.size ?? 0 };
  },

  async find(path) {
    const file = fileAt(path);
    return file.exists ? kept(file) : undefined;
  },

  async download(url, path, { signal, inspect }) {
    clearAbandonedDownloads();
    // Android streams straight into the destination, and leaves what it has if it is cut off.
    const temporary = `${INCOMING}/${uniqueId()}`;
    try {
      const file = withParents(fileAt(temporary));
      await File.downloadFileAsync(url, file, { signal });
      inspect(headOf(file));
      await file.move(withParents(fileAt(path)), { overwrite: true });
      return kept(file);
    } catch (error) {
      remove(temporary);
      const status = /response has status:? (\d+)/.exec(String(error))?.[1];
      if (!status) throw error;
      return Number(status);
    }
  },

  release: noop,
  exclusively: pLimit(1),
};
