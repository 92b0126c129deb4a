import clamp from 'lodash/clamp';
import sharp from 'sharp';

import { TILE_SIZE, tilesOf, type MapExtent, type Point } from '@/lib/geometry';

import { extentOf, fingerprintOf, LONGEST_SIDE, TILE_ENCODING, type TileSet } from './tileSet';

const SHORTEST_SIDE = 2048;

// The grid gives the eye something to follow while the map moves.
const SHEET = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512">
  <rect width="512" height="512" fill="#EADCB8"/>
  <path d="M128 0v512M384 0v512M0 128h512M0 384h512" stroke="#DCCBA0" stroke-width="2"/>
</svg>`;

/** The map of a source that has none: one plain tile, repeated until it holds all the points. */
export function parchment(points: Point[], wanted: Partial<MapExtent>): TileSet {
  const sideFor = (axis: keyof Point) => {
    const furthest = points.reduce((most, point) => Math.max(most, point[axis]), 0);
    return clamp((Math.ceil(furthest / TILE_SIZE) + 1) * TILE_SIZE, SHORTEST_SIDE, LONGEST_SIDE);
  };
  const { width = sideFor('x'), height = sideFor('y'), maxZoom } = wanted;
  const extent = extentOf(width, height, maxZoom);
  const sheet = {
    fingerprint: fingerprintOf(SHEET),
    draw: () => sharp(Buffer.from(SHEET)).webp(TILE_ENCODING).toBuffer(),
  };
  return {
    extent,
    fingerprint: async () => fingerprintOf(extent, SHEET),
    addresses: () => [...tilesOf(extent)],
    batches: () => [[...tilesOf(extent)].map((address) => ({ ...address, prepare: () => sheet }))],
  };
}
