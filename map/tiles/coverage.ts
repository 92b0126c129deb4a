import sortBy from 'lodash/sortBy';

import { TILE_SIZE, type MapExtent, type TileAddress } from '@/lib/geometry';

import { scaleAt, visibleBox, type Frame } from '../camera/projection';
import type { Region } from '../camera/region';
import { clamp, distance, encloses, middleOf, type Box } from '../plane';
import type { Camera } from '../types';

/** The first and last columns and rows of one level. */
export interface TileRange extends Box {
  z: number;
  /** It only tides a zoom over, so finer tiles that are drawn stay on top of it. */
  passing?: boolean;
}

/** In mid-zoom, tiles this many points outside the view are loaded ahead. */
const LOOK_AHEAD = 24;

function rangeOver({ left, top, right, bottom }: Box, level: number, map: MapExtent): TileRange {
  'worklet';
  const z = clamp(level, 0, map.maxZoom);
  const span = TILE_SIZE / scaleAt(z, map);
  return {
    z,
    left: Math.floor(Math.max(left, 0) / span),
    top: Math.floor(Math.max(top, 0) / span),
    right: Math.ceil(Math.min(right, map.width) / span) - 1,
    bottom: Math.ceil(Math.min(bottom, map.height) / span) - 1,
  };
}

/** The tiles that a region needs, none of them outside the map. */
export function tileRange(region: Region, map: MapExtent, pixelRatio: number): TileRange {
  'worklet';
  // A dense screen shows a stretched tile's blur sooner, so it changes to the finer level sooner.
  return rangeOver(region, Math.round(region.zoom + (pixelRatio >= 2 ? 0.25 : 0)), map);
}

/** In mid-zoom: the last range for as long as it will do, and then a level that takes few tiles. */
export function passingRange(camera: Camera, frame: Frame, last: TileRange): TileRange {
  'worklet';
  const level = Math.floor(camera.zoom + 0.1);
  const seen = visibleBox(camera, frame, LOOK_AHEAD);
  if (last.z >= level && encloses(last, rangeOver(seen, last.z, frame.map))) return last;
  // All that the level will show on the way out, or each new row of it would be a render.
  const widest = visibleBox(
    { ...camera, zoom: Math.min(level, camera.zoom) },
    frame,
    2 * LOOK_AHEAD,
  );
  return { ...rangeOver(widest, level, frame.map), passing: true };
}

/** From the centre out. */
export function tilesIn(range: TileRange): TileAddress[] {
  const tiles: TileAddress[] = [];
  for (let y = range.top; y <= range.bottom; y++) {
    for (let x = range.left; x <= range.right; x++) tiles.push({ z: range.z, x, y });
  }
  const middle = middleOf(range);
  return sortBy(tiles, (tile) => distance(tile, middle));
}

/** The tile of a coarser level that this one is part of. */
export function ancestorOf({ z, x, y }: TileAddress, level: number): TileAddress {
  return { z: level, x: x >> (z - level), y: y >> (z - level) };
}
