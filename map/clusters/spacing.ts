import type { MapExtent } from '@/lib/geometry';

import { scaleAt } from '../camera/projection';
import type { Region } from '../camera/useRegion';
import type { Crowd } from './crowd';

export const PIN_BUDGET = 150;

/** Below this zoom the map is an overview, whose pins leave room for the land to be seen. */
const CLOSE_ZOOM = 3;
const OVERVIEW_ROOM = 2;
/** Each notch of loosening multiplies the spacing by this. */
const NOTCH = 2 ** 0.25;
/** Tightening waits until the pins are this few, so that a pan does not flip between two notches. */
const SPARSE = PIN_BUDGET / 2;

/** The least distance between pins in map pixels, for pins that are `pinWidth` points wide. */
export function spacingAt(zoom: number, map: MapExtent, pinWidth: number, notches = 0): number {
  const room = zoom < Math.min(CLOSE_ZOOM, map.maxZoom) ? OVERVIEW_ROOM : 1;
  return (pinWidth * room * NOTCH ** notches) / scaleAt(zoom, map);
}

/** How far the spacing must loosen for a region to keep to the budget, starting from `notches`. */
export function notchesFor(
  crowd: Crowd,
  region: Region,
  spacing: (notches: number) => number,
  notches: number,
): number {
  const count = () => crowd.countIn(region, spacing(notches));
  while (notches > 0 && count() < SPARSE) notches -= 1;
  while (count() > PIN_BUDGET) notches += 1;
  return notches;
}
