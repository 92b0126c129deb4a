import { TILE_SIZE, type MapExtent, type TileAddress } from '@/lib/geometry';

import { shortHash } from '../files';
import { Refusal } from '../problems';

/** Drawings with one fingerprint give the same bytes, so only one of them need be drawn. */
export interface Drawing {
  fingerprint: string;
  draw(): Promise<Uint8Array>;
}

export interface Tile extends TileAddress {
  prepare(): Drawing;
}

/** A map, whatever it is made from. Nothing is decoded until its tiles are asked for. */
export interface TileSet {
  extent: MapExtent;
  /** The file or folder that it is read from. */
  path?: string;
  /** Changes whenever a tile would. */
  fingerprint(): Promise<string>;
  /** Where it has tiles. */
  addresses(): TileAddress[];
  /** Its tiles, in batches that each fit in memory. */
  batches(): AsyncIterable<Tile[]> | Iterable<Tile[]>;
}

export const LONGEST_SIDE = 32_768;
export const DENSE_TILE_SIZE = 2 * TILE_SIZE;
export const TRANSPARENT = '#0000';

/** Effort 2 takes under half the time of sharp's default, for files a few percent larger. */
export const TILE_ENCODING = { quality: 82, effort: 2 };

export const fingerprintOf = (...parts: unknown[]) =>
  shortHash(JSON.stringify([TILE_ENCODING, parts]));

/** By default the map has just enough levels for zoom 0 to be one tile. */
export function extentOf(width: number, height: number, maxZoom?: number): MapExtent {
  if (Math.max(width, height) > LONGEST_SIDE) {
    throw new Refusal(`The map is ${width}x${height}, and a side may be ${LONGEST_SIDE} at most.`);
  }
  const levels = Math.ceil(Math.log2(Math.max(width, height, TILE_SIZE) / TILE_SIZE));
  return { width, height, maxZoom: maxZoom ?? levels };
}
