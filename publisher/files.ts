import { createHash, type BinaryLike } from 'node:crypto';
import { createReadStream, readdirSync, statSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname, isAbsolute, join, relative, sep } from 'node:path';

export const sha256 = (data: BinaryLike) => createHash('sha256').update(data).digest('hex');

/** A name for content: 64 bits, which a site's files will never exhaust. */
export const shortHash = (data: BinaryLike) => sha256(data).slice(0, 16);

export async function hashFile(path: string) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path, { highWaterMark: 1 << 20 })) hash.update(chunk);
  return hash.digest('hex');
}

export const isFolder = (path: string) =>
  statSync(path, { throwIfNoEntry: false })?.isDirectory() ?? false;

/** True of the folder itself, too. */
export function isWithin(folder: string, path: string) {
  const way = relative(folder, path);
  return way.split(sep)[0] !== '..' && !isAbsolute(way);
}

/** Hidden files, and what editors and office programs leave beside an open file. */
export const isClutter = (name: string) => /^(\.|~\$|Thumbs\.db$|desktop\.ini$)|~$/i.test(name);

const byName = new Intl.Collator('en', { numeric: true }).compare;

export const namesIn = (folder: string) =>
  (isFolder(folder) ? readdirSync(folder) : []).filter((name) => !isClutter(name)).sort(byName);

/** Every file below a folder, as paths from it with forward slashes. 2 comes before 10. */
export function filesUnder(folder: string): string[] {
  return namesIn(folder).flatMap((name) => {
    const path = join(folder, name);
    return isFolder(path) ? filesUnder(path).map((file) => `${name}/${file}`) : name;
  });
}

/** A file that exists is complete, however the run ended. */
export async function writeWhole(path: string, data: string | Uint8Array) {
  const partial = `${path}.wildmark-partial`;
  await mkdir(dirname(path), { recursive: true });
  await writeFile(partial, data);
  await rename(partial, path);
}
