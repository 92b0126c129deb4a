import { resolve } from 'node:path';

import max from 'lodash/max';
import memoize from 'lodash/memoize';
import range from 'lodash/range';

import { groupBy, indexBy } from '@/lib/collections';
import { countOf, someOf } from '@/lib/format';
import {
  TILE_SIZE,
  tilePath,
  tilesOfLevel,
  type MapExtent,
  type TileAddress,
} from '@/lib/geometry';

import { quote, Refusal, type Report } from '../problems';
import { findReadyTiles, folderOf, merge, type ReadyTile } from './readyTiles';
import { DENSE_TILE_SIZE, extentOf, fingerprintOf, type Drawing, type TileSet } from './tileSet';

/** The side of a level's whole tiles. A level of one cropped tile is like the level above. */
function sideOf(levels: Map<number, ReadyTile[]>, z: number): number {
  const tiles = levels.get(z) ?? [];
  const side = max(tiles.flatMap(({ width, height }) => [width, height])) ?? 0;
  if (tiles.length === 1 && side <= DENSE_TILE_SIZE) {
    const above = levels.has(z + 1) ? sideOf(levels, z + 1) : TILE_SIZE;
    return side > above ? DENSE_TILE_SIZE : above;
  }
  if (side === TILE_SIZE || side === DENSE_TILE_SIZE) return side;
  throw new Refusal(`The tiles of zoom ${z} are ${side} pixels square, not 256 or 512.`);
}

/** A map of ready-made tiles. Those that a lower level lacks are made from the level above. */
export async function fromFolder(
  root: string,
  pattern: string,
  wanted: Partial<MapExtent>,
  report: Report,
): Promise<TileSet> {
  const ready = await findReadyTiles(root, pattern, report);
  if (ready.length === 0) throw new Refusal(`No file fits the pattern ${quote(pattern)}.`);
  const levels = groupBy(ready, ({ z }) => z);
  const sideAt = memoize((z: number) => sideOf(levels, z));
  const maxZoom = wanted.maxZoom ?? Math.max(...levels.keys());
  const top = levels.get(maxZoom);
  if (!top) throw new Refusal(`There are no tiles of zoom ${maxZoom}, which is the maxZoom.`);

  const reach = (axis: 'x' | 'y', size: 'width' | 'height') =>
    max(top.map((tile) => Math.ceil(TILE_SIZE * (tile[axis] + tile[size] / sideAt(maxZoom))))) ?? 0;
  const { width = reach('x', 'width'), height = reach('y', 'height') } = wanted;
  const extent = extentOf(width, height, maxZoom);

  const byPath = indexBy(ready, tilePath);
  const drawingAt = memoize(({ z, x, y }: TileAddress): Drawing | undefined => {
    const given = byPath.get(tilePath({ z, x, y }));
    if (given || z === maxZoom) return given?.drawing(sideAt(z));
    const quarters = range(4).map((at) =>
      drawingAt({ z: z + 1, x: 2 * x + (at % 2), y: 2 * y + (at >> 1) }),
    );
    return quarters.some(Boolean) ? merge(quarters) : undefined;
  }, tilePath);

  const gaps = [...tilesOfLevel(extent, maxZoom)].filter((address) => !drawingAt(address));
  if (gaps.length > 0) {
    const lacking = `${countOf(gaps.length, 'tile')} (${someOf(gaps.map(tilePath))})`;
    report('warning', { file: pattern }, `The map lacks ${lacking}. Parchment is shown there.`);
  }
  const batches = range(maxZoom, -1, -1).map((z) =>
    [...tilesOfLevel(extent, z)].flatMap((address) => {
      const drawing = drawingAt(address);
      return drawing ? { ...address, prepare: () => drawing } : [];
    }),
  );
  const contents = batches.flat().map((tile) => [tilePath(tile), tile.prepare().fingerprint]);
  return {
    extent,
    path: resolve(root, folderOf(pattern)),
    fingerprint: async () => fingerprintOf(extent, contents),
    addresses: () => batches.flat(),
    batches: () => batches,
  };
}
