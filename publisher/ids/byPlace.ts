import KDBush from 'kdbush';

import type { Point } from '@/lib/geometry';

import type { Frame, Locked, Traits } from './lock';
import { exactly, type KeyOf, type Pairing } from './pairing';

/** Rounding after a rescale moves a marker by up to this many pixels. */
const SAME_SPOT = 2;

export const placeOf = ({ at }: Traits): Point => at ?? { x: 0, y: 0 };

export const gapBetween = (a: Point, b: Point) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** How far a marker with namesakes may move. Any further, and it is taken for another one. */
export const longestNudge = ({ width, height }: Frame) =>
  Math.max(100, width * 0.03, height * 0.03);

function pairWithin(radius: number, rows: Traits[], records: Locked[], { pair }: Pairing) {
  const index = new KDBush(records.length);
  for (const { x, y } of records.map(placeOf)) index.add(x, y);
  index.finish();

  const candidates = rows.flatMap((row) => {
    const place = placeOf(row);
    const near = index.within(place.x, place.y, radius).flatMap((at) => records[at] ?? []);
    return near.map((record) => ({ row, record, gap: gapBetween(place, placeOf(record)) }));
  });
  for (const { row, record } of candidates.sort((a, b) => a.gap - b.gap)) pair(row, record);
}

/** A marker is known by its name and its place. The closest pairs are made first. */
export function pairByPlace(pairing: Pairing, frame: Frame) {
  const { same, inOrder, groups, unique } = pairing;

  // Widening the circle by steps keeps each one nearly empty, however dense the markers are.
  function nearest(keyOf: KeyOf, reach: number, only: (record: Locked) => boolean = () => true) {
    for (let radius = SAME_SPOT; radius < reach * 2; radius *= 2) {
      for (const { rows, records } of groups(keyOf)) {
        pairWithin(Math.min(radius, reach), rows, records.filter(only), pairing);
      }
    }
  }

  const namesakes = [same('name', 'within', 'details'), same('name', 'within'), same('name')];
  const nudge = longestNudge(frame);

  inOrder(exactly);
  unique(same('name', 'within'));
  for (const keyOf of namesakes) nearest(keyOf, SAME_SPOT);
  for (const keyOf of namesakes) nearest(keyOf, nudge, ({ gone }) => !gone);
  nearest(same('name', 'within'), nudge);
  // Renamed where it stands.
  nearest(same('within'), SAME_SPOT, ({ gone }) => !gone);
}
