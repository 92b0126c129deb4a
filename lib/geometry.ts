import clamp from 'lodash/clamp';

export interface Point {
  x: number;
  y: number;
}

/** A map's size in map pixels, which are points at `maxZoom`. */
export interface MapExtent {
  width: number;
  height: number;
  maxZoom: number;
}

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** The side of a tile in points of its own level. */
export const TILE_SIZE = 256;

/** The point itself, or the nearest one on the map. */
export function clampToMap({ x, y }: Point, map: MapExtent): Point {
  return { x: clamp(x, 0, map.width), y: clamp(y, 0, map.height) };
}

/** How many tiles a level has. Those at the right and bottom edges are padded. */
export function tileGrid(map: MapExtent, z: number) {
  const span = TILE_SIZE * 2 ** (map.maxZoom - z);
  return { columns: Math.ceil(map.width / span), rows: Math.ceil(map.height / span), span };
}

export const tilePath = ({ z, x, y }: TileAddress) => `${z}/${x}/${y}`;

export function* tilesOfLevel(map: MapExtent, z: number): Generator<TileAddress> {
  const { columns, rows } = tileGrid(map, z);
  for (let y = 0; y < rows; y++) for (let x = 0; x < columns; x++) yield { z, x, y };
}

/** The coarsest first, so that a download cut short still covers the whole map. */
export function* tilesOf(map: MapExtent): Generator<TileAddress> {
  for (let z = 0; z <= map.maxZoom; z++) yield* tilesOfLevel(map, z);
}
