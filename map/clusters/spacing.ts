import type { MapExtent } from '@/lib/geometry';

import { scaleAt } from '../camera/projection';

const PIN_BUDGET = 150;
/** Pins move closer again only when well within the budget, so that a pan does not flip to and fro. */
const ROOM_TO_TIGHTEN = PIN_BUDGET * 0.7;

/** Below this zoom the map is an overview, whose pins leave a gap for the land to be seen. */
const CLOSE_ZOOM = 3;
const OVERVIEW_GAP = 46;
const NOTCH = 2 ** 0.25;

/**
 * The least distance in map pixels between pins that are `pinWidth` points wide. Each notch loosens
 * it. A crowd goes straight to an overview's spacing, unless there is no closer zoom to part it at.
 */
export function spacingAt(zoom: number, map: MapExtent, pinWidth: number, notches = 0): number {
  const overview = zoom < map.maxZoom && (zoom < CLOSE_ZOOM || notches > 0);
  const beyond = overview && zoom >= CLOSE_ZOOM ? notches - 1 : notches;
  return ((pinWidth + (overview ? OVERVIEW_GAP : 0)) * NOTCH ** beyond) / scaleAt(zoom, map);
}

/** The notch that keeps to the budget, starting from the one in use. Counts may stop at `enough`. */
export function notchWithinBudget(
  countAt: (notches: number, enough: number) => number,
  notches: number,
): number {
  while (notches > 0 && countAt(notches - 1, ROOM_TO_TIGHTEN) < ROOM_TO_TIGHTEN) notches -= 1;
  while (countAt(notches, PIN_BUDGET + 1) > PIN_BUDGET) notches += 1;
  return notches;
}
