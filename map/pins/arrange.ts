import type { PinStyle } from '@/lib/appearance';
import type { MapExtent } from '@/lib/geometry';

import { scaleAt } from '../camera/projection';
import type { Region } from '../camera/useRegion';
import type { Crowd } from '../clusters/crowd';
import { notchWithinBudget, PIN_BUDGET, spacingAt } from '../clusters/spacing';
import { contains } from '../plane';
import type { MapPin, PinLook } from '../types';
import { clusterMark, type Mark } from './marks';
import { withNames } from './names';
import { reseat, type Seats } from './seats';
import { shapeOf } from './shapes';

/** Everything that decides which pins are drawn and how, except where the camera is. */
export interface Cast {
  map: MapExtent;
  crowd: Crowd;
  foundFlags: Uint8Array;
  lookOf(pin: MapPin): PinLook;
  extras: readonly Mark[];
  pinStyle: PinStyle;
  markerScale: number;
}

export interface Arrangement {
  cast: Cast;
  region: Region;
  notches: number;
  seats: Seats;
}

const NAMES_ZOOM = 3.75;

export const shapeFor = ({ pinStyle, markerScale }: Cast, mark: Mark) =>
  shapeOf(pinStyle, markerScale, mark.emphasis === 'selected');

export function spacingFor({ map, pinStyle, markerScale }: Cast, zoom: number, notches?: number) {
  const { radius, rim } = shapeOf(pinStyle, markerScale);
  return spacingAt(zoom, map, 2 * (radius + rim), notches);
}

/** The pins to mount for a region, changing as little as it can of the arrangement before. */
export function arrange(cast: Cast, region: Region, before?: Arrangement): Arrangement {
  const { map, crowd, extras } = cast;
  const sameZoom = before?.region.zoom === region.zoom;
  const spacing = (notches: number) => spacingFor(cast, region.zoom, notches);
  const countAt = (notches: number) => crowd.countIn(region, spacing(notches), PIN_BUDGET + 1);
  const notches = notchWithinBudget(countAt, sameZoom ? before.notches : 0);

  const source = { ...cast, index: crowd.index };
  const marks = crowd
    .clustersIn(region, spacing(notches))
    .flatMap(({ emphasis, clusters }) => clusters.map((one) => clusterMark(one, emphasis, source)))
    .concat(extras.filter((mark) => contains(region, mark)));
  const named =
    region.zoom >= Math.min(NAMES_ZOOM, map.maxZoom)
      ? withNames(marks, scaleAt(region.zoom, map), (mark) => shapeFor(cast, mark))
      : marks;

  const panning = sameZoom && before.cast === cast && before.notches === notches;
  return { cast, region, notches, seats: reseat(before?.seats ?? [], named, panning) };
}
