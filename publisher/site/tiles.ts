import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { tilePath } from '@/lib/geometry';

import { shortHash, writeWhole } from '../files';
import { type Tile, type TileSet } from '../map/tileSet';
import { inParallel } from '../parallel';

/** Written last in a tile set. A line a tile: its path, its fingerprint and its file's hash. */
const INDEX = 'tiles.txt';

export interface TileTally {
  total: number;
  /** How many had to be drawn. The rest were there already, or are copies. */
  drawn: number;
}

/** Finds the tile with a fingerprint in a published tile set, provided that its file is intact. */
async function openTileSet(folder: string | undefined) {
  const read = (file: string) =>
    folder === undefined ? undefined : readFile(join(folder, file)).catch(() => undefined);
  const lines = String((await read(INDEX)) ?? '').matchAll(/^(\d+\/\d+\/\d+) (\w+) (\w+)$/gm);
  const index = new Map(Array.from(lines, ([, path = '', key, hash]) => [key, { path, hash }]));
  return async (fingerprint: string) => {
    const known = index.get(fingerprint);
    const bytes = known && (await read(known.path));
    return bytes && shortHash(bytes) === known.hash ? bytes : undefined;
  };
}

/**
 * Writes the tiles that `folder` lacks. Drawing is the slow part, so a tile is copied instead
 * wherever the set in `previousFolder`, or this one, has its like.
 */
export async function writeTiles(
  tiles: TileSet,
  folder: string,
  previousFolder: string | undefined,
  onProgress: (done: number, total: number) => void,
): Promise<TileTally> {
  const paths = tiles.addresses().map(tilePath);
  const tally = { total: paths.length, drawn: 0 };
  if ([INDEX, ...paths].every((path) => existsSync(join(folder, path)))) return tally;

  const published = await openTileSet(previousFolder);
  const firstFiles = new Map<string, Promise<string>>();
  const index: string[] = [];

  async function write(tile: Tile) {
    const file = join(folder, tilePath(tile));
    const { fingerprint, draw } = tile.prepare();
    const twin = firstFiles.get(fingerprint);

    async function obtain() {
      const copy = twin ? await readFile(await twin) : await published(fingerprint);
      if (!copy) tally.drawn += 1;
      return copy ?? draw();
    }
    async function place() {
      const isThere = existsSync(file);
      const bytes = await (isThere ? readFile(file) : obtain());
      if (!isThere) await writeWhole(file, bytes);
      index.push(`${tilePath(tile)} ${fingerprint} ${shortHash(bytes)}\n`);
      onProgress(index.length, tally.total);
      return file;
    }

    const placed = place();
    if (!twin) firstFiles.set(fingerprint, placed);
    await placed;
  }

  onProgress(0, tally.total);
  for await (const batch of tiles.batches()) await inParallel(batch, write);
  await writeWhole(join(folder, INDEX), index.sort().join(''));
  return tally;
}
