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
