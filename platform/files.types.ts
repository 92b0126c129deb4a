export interface KeptFile {
  size: number;
  /** A URI that an image can draw, until it is handed to `release`. */
  open(): string;
}

export interface DownloadOptions {
  signal: AbortSignal;
  /** Sees the file's first bytes before it is kept, and throws to refuse it. */
  inspect(head: Uint8Array): void;
}

export const HEAD_LENGTH = 256;

/**
 * Storage that the system does not clear. Paths are relative, since iOS moves an app's folder when
 * the app is updated, and hold only characters that are safe in a URI. Parents are made as needed.
 */
export interface Files {
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Not atomic: a crash can leave part of the file. */
  write(path: string, text: string): Promise<void>;
  writeChunks(path: string, chunks: Chunks): Promise<void>;
  /** A short text under a name of its own. Unlike a file, it is replaced whole or not at all. */
  writeNote(name: string, text: string): Promise<void>;
  readNote(name: string): Promise<string | undefined>;
  /** Calls back when another browser tab writes the note, until the returned function is called. */
  watchNote(name: string, onChange: () => void): () => void;
  /** Renames a folder. Nothing may be at `to` yet. */
  moveFolder(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, if there is one. */
  remove(path: string): Promise<void>;
  /** The names directly inside a folder that has few, however much lies below them. */
  list(folder: string): Promise<string[]>;
  /** The names and the total size of the files in a folder, which may hold thousands. */
  survey(folder: string): Promise<{ names: string[]; bytes: number }>;
  find(path: string): Promise<KeptFile | undefined>;
  /** Keeps the whole file or none of it. Gives the HTTP status instead when that is not 2xx. */
  download(url: string, path: string, options: DownloadOptions): Promise<KeptFile | number>;
  release(uri: string): void;
  /** Runs one piece of work at a time, across all of a browser's tabs too. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
}

type Chunks = Iterable<Uint8Array<ArrayBuffer>> | AsyncIterable<Uint8Array<ArrayBuffer>>;
