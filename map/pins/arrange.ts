import partition from 'lodash/partition';

import type { PinStyle } from '@/lib/appearance';
import type { MapExtent } from '@/lib/geometry';
import type { MapLabel } from '@/lib/schema';

import { scaleAt } from '../camera/projection';
import type { Region } from '../camera/region';
import { notchWithinBudget, spacingAt } from '../clusters/spacing';
import { placeLabels, type PlacedLabel } from '../labels/placement';
import { extrasIn } from './extras';
import { clusterMark, type Mark, type MarkSource } from './marks';
import { footprintOf, withNames } from './names';
import { regroup, reseat, seatedMarks, type Row } from './seats';
import { shapeOf } from './shapes';

/** Everything that decides which pins are drawn and how, except where the camera is. */
export interface Cast extends MarkSource {
  map: MapExtent;
  labels: readonly MapLabel[];
  extras: readonly Mark[];
  pinStyle: PinStyle;
  markerScale: number;
}

export interface Arrangement {
  cast: Cast;
  region: Region;
  notches: number;
  labels: readonly PlacedLabel[];
  rows: readonly Row[];
  /** These lie over the others. */
  focusedRows: readonly Row[];
}

const NAMES_ZOOM = 3.75;

export const shapeFor = ({ pinStyle, markerScale }: Cast, mark: Mark) =>
  shapeOf(pinStyle, markerScale, mark.emphasis === 'selected');

export function spacingFor({ map, pinStyle, markerScale }: Cast, zoom: number, notches?: number) {
  const { radius, rim } = shapeOf(pinStyle, markerScale);
  return spacingAt(zoom, map, 2 * (radius + rim), notches);
}

function marksIn(cast: Cast, region: Region, spacing: number): Mark[] {
  return cast.crowd
    .clustersIn(region, spacing)
    .flatMap(({ emphasis, clusters }) => clusters.map((one) => clusterMark(one, emphasis, cast)))
    .concat(extrasIn(cast.extras, region, spacing, cast.map));
}

/** What to mount for a region, changing as little as it can of the arrangement before. */
export function arrange(cast: Cast, region: Region, before?: Arrangement): Arrangement {
  const { map, crowd } = cast;
  const sameZoom = before?.region.zoom === region.zoom;
  const spacing = (notches: number) => spacingFor(cast, region.zoom, notches);
  const countAt = (notches: number, enough: number) =>
    crowd.countIn(region, spacing(notches), enough) +
    extrasIn(cast.extras, region, spacing(notches), map).length;
  const notches = notchWithinBudget(countAt, sameZoom ? before.notches : 0);

  const scale = scaleAt(region.zoom, map);
  const unnamed = marksIn(cast, region, spacing(notches));
  const footprints = unnamed.map((mark) => footprintOf(mark, shapeFor(cast, mark), scale));
  const settled = sameZoom ? before.labels : [];
  const labels = placeLabels(cast.labels, { region, scale, footprints, settled });
  const showNames = region.zoom >= Math.min(NAMES_ZOOM, map.maxZoom);
  const marks = showNames ? withNames(footprints, labels, scale) : unnamed;

  const seat = (rows: readonly Row[] = [], some: Mark[]) =>
    sameZoom && before.notches === notches
      ? reseat(rows, some, before.cast === cast)
      : regroup(rows, some);
  // A pin keeps its view when it is selected, and with it the keyboard's or a screen reader's focus.
  const wasFocused = (id: string) =>
    seatedMarks(before?.focusedRows ?? []).some((mark) => mark.id === id);
  const [focused, others] = partition(marks, ({ id, emphasis }) =>
    emphasis === 'selected' ? wasFocused(id) : emphasis === 'focused',
  );
  const rows = seat(before?.rows, others);
  return { cast, region, notches, labels, rows, focusedRows: seat(before?.focusedRows, focused) };
}

export const drawnMarks = ({ rows, focusedRows }: Arrangement) =>
  seatedMarks([...focusedRows, ...rows]);
