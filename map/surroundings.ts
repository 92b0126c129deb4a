import type { Frame } from './camera/projection';
import { regionOf, type Region } from './camera/region';
import { passingRange, tileRange, type TileRange } from './tiles/coverage';
import type { Camera } from './types';

/** What is mounted round the camera. Pins and tiles move on together, so that one render serves both. */
export interface Surroundings {
  region: Region;
  tiles: TileRange;
}

/** For a camera that is not zooming. It is `last` itself for as long as that will do. */
export function surroundingsOf(
  camera: Camera,
  frame: Frame,
  pixelRatio: number,
  last?: Surroundings,
): Surroundings {
  'worklet';
  const region = regionOf(camera, frame, last?.region);
  if (region === last?.region && !last.tiles.passing) return last;
  return { region, tiles: tileRange(region, frame.map, pixelRatio) };
}

/** In mid-zoom the pins are left as they are. */
export function passingSurroundings(camera: Camera, frame: Frame, last: Surroundings) {
  'worklet';
  const tiles = passingRange(camera, frame, last.tiles);
  return tiles === last.tiles ? last : { region: last.region, tiles };
}
