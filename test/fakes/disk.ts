export const DOCUMENTS = 'file:///app/documents';
export const CACHES = 'file:///app/caches';

/** The storage behind the expo-file-system fake, and a test's ways of inspecting and harming it. */
export const disk = {
  files: new Map<string, Buffer>(),
  folders: new Set([DOCUMENTS, CACHES]),
  /** Bytes that fit in all. */
  capacity: Infinity,
  /** Changes made so far. */
  operations: 0,
  /** The app is dead after this many: every later change throws, and is not made. */
  crashAfter: Infinity,

  /** Counts one indivisible change. */
  operate() {
    if (disk.operations >= disk.crashAfter) throw new Error('The app was killed.');
    disk.operations += 1;
  },

  /** Every file under the documents folder, by relative path. */
  documents: () =>
    [...disk.files.keys()]
      .filter((uri) => uri.startsWith(DOCUMENTS))
      .map((uri) => uri.slice(DOCUMENTS.length + 1))
      .sort(),

  /** What the system does when space is short. */
  clearCaches() {
    for (const uri of disk.files.keys()) if (uri.startsWith(CACHES)) disk.files.delete(uri);
  },

  reset() {
    disk.files = new Map();
    disk.folders = new Set([DOCUMENTS, CACHES]);
    Object.assign(disk, { capacity: Infinity, operations: 0, crashAfter: Infinity });
  },
};
