// expo-file-system as its Kotlin and Swift behave, which its own Jest mock does not: parents must
// exist, a folder moved onto another nests inside it, a write can stop halfway, deleting a folder
// takes many steps, and Android leaves a cut-off download at its destination.
import { get, type IncomingMessage } from 'node:http';
import { Platform } from 'react-native';

import { CACHES, disk, DOCUMENTS } from './disk';

const parentOf = (uri: string) => uri.slice(0, uri.lastIndexOf('/'));
const taken = (uri: string) => disk.files.has(uri) || disk.folders.has(uri);
const under = (uri: string, all: Iterable<string>) =>
  [...all].filter((other) => other.startsWith(`${uri}/`));

function needParent(uri: string) {
  if (!disk.folders.has(parentOf(uri))) throw new Error(`${uri}: ENOENT (No such directory)`);
}

function makeFolders(uri: string) {
  if (disk.folders.has(uri)) return;
  if (!uri.startsWith('file:///app/')) throw new Error(`Missing permission for ${uri}`);
  makeFolders(parentOf(uri));
  disk.operate();
  disk.folders.add(uri);
}

function append(uri: string, bytes: Uint8Array) {
  const used = () => [...disk.files.values()].reduce((sum, file) => sum + file.length, 0);
  if (disk.capacity < Infinity && used() + bytes.length > disk.capacity) {
    throw new Error(
      Platform.OS === 'android'
        ? 'write failed: ENOSPC (No space left on device)'
        : 'You can’t save the file because the volume is out of space.',
    );
  }
  const middle = bytes.length >> 1;
  for (const half of [bytes.subarray(0, middle), bytes.subarray(middle)]) {
    disk.operate();
    disk.files.set(uri, Buffer.concat([disk.files.get(uri), half]));
  }
}

class Item {
  path: string;

  constructor(...parts: (string | Item)[]) {
    const joined = parts.map((part) => (typeof part === 'string' ? part : part.path)).join('/');
    this.path = new URL(joined).href.replace(/\/$/, '');
  }

  get name() {
    return decodeURIComponent(this.path.slice(parentOf(this.path).length + 1));
  }

  get parentDirectory() {
    return new Directory(parentOf(this.path));
  }

  delete() {
    if (!taken(this.path)) throw new Error(`Unable to delete: ${this.path} does not exist`);
    const inside = under(this.path, [...disk.files.keys(), ...disk.folders]);
    for (const uri of [...inside.sort().reverse(), this.path]) {
      disk.operate();
      disk.files.delete(uri);
      disk.folders.delete(uri);
    }
  }

  async move(to: Item, { overwrite = false } = {}) {
    const target = disk.folders.has(to.path) ? `${to.path}/${this.name}` : to.path;
    if (!taken(this.path)) throw new Error(`${this.path} does not exist`);
    needParent(target);
    if (taken(target)) {
      if (!overwrite) throw new Error('Destination already exists');
      new Item(target).delete();
    }
    disk.operate();
    for (const uri of [this.path, ...under(this.path, [...disk.files.keys(), ...disk.folders])]) {
      const moved = target + uri.slice(this.path.length);
      if (disk.folders.delete(uri)) disk.folders.add(moved);
      else disk.files.set(moved, disk.files.get(uri)).delete(uri);
    }
    this.path = target;
  }
}

export class Directory extends Item {
  get uri() {
    return `${this.path}/`;
  }

  get exists() {
    return disk.folders.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (taken(this.path)) throw new Error('Unable to create: it already exists');
    if (!intermediates) needParent(this.path);
    makeFolders(this.path);
  }

  list() {
    if (!this.exists) throw new Error(`${this.path} does not exist`);
    return [...disk.files.keys(), ...disk.folders]
      .filter((uri) => parentOf(uri) === this.path)
      .map((uri) => (disk.folders.has(uri) ? new Directory(uri) : new File(uri)));
  }

  info() {
    if (!this.exists) return { exists: false };
    const inside = under(this.path, [...disk.files.keys(), ...disk.folders]);
    return {
      exists: true,
      files: this.list().map(({ name }) => name),
      size: inside.reduce((sum, uri) => sum + (disk.files.get(uri)?.length ?? 0), 0),
    };
  }
}

export class File extends Item {
  static async downloadFileAsync(url: string, to: File, { signal }: { signal?: AbortSignal } = {}) {
    if (url.startsWith('data:')) {
      to.write(Buffer.from(url.split(',')[1], 'base64'));
      return to;
    }
    const response = await new Promise<IncomingMessage>((resolve, reject) =>
      get(url, { signal, agent: false }, resolve).on('error', reject),
    );
    const android = Platform.OS === 'android';
    if (response.statusCode >= 300) {
      response.resume();
      throw new Error(`response has status${android ? ':' : ''} ${response.statusCode}`);
    }
    if (to.exists) throw new Error('Destination already exists');
    if (android) {
      to.create();
      for await (const chunk of response) to.write(chunk, { append: true });
    } else {
      to.write(Buffer.concat(await response.toArray()));
    }
    return new File(to);
  }

  get uri() {
    return this.path;
  }

  get exists() {
    return disk.files.has(this.path);
  }

  get size() {
    return disk.files.get(this.path)?.length ?? 0;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (disk.folders.has(this.path) || (this.exists && !overwrite)) {
      throw new Error('Unable to create: it already exists');
    }
    if (intermediates) makeFolders(parentOf(this.path));
    needParent(this.path);
    disk.operate();
    disk.files.set(this.path, Buffer.alloc(0));
  }

  write(content: string | Uint8Array, options: { append?: boolean } = {}) {
    if (!options.append || !this.exists) this.create({ overwrite: true });
    append(this.path, Buffer.from(content));
  }

  bytesSync() {
    if (!this.exists) throw new Error(`${this.path}: ENOENT (No such file or directory)`);
    return new Uint8Array(disk.files.get(this.path));
  }

  async bytes() {
    return this.bytesSync();
  }

  async text() {
    const text = Buffer.from(this.bytesSync()).toString();
    return Platform.OS === 'ios' ? text.replace(/^\uFEFF/, '') : text;
  }

  open() {
    const bytes = this.bytesSync();
    return {
      readBytes: (length: number) => bytes.slice(0, length),
      writeBytes: (more: Uint8Array) => append(this.path, more),
      close() {},
    };
  }
}

export const Paths = { document: new Directory(DOCUMENTS), cache: new Directory(CACHES) };
