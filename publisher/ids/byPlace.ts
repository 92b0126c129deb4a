import type { Frame, Locked, Traits } from './lock';
import { exactly, type KeyOf, type Pairing } from './pairing';
import { finderOf, gapBetween, longestNudge, placeOf, SAME_SPOT } from './places';

function pairWithin(radius: number, rows: Traits[], records: Locked[], { pair }: Pairing) {
  const near = finderOf(records);
  const candidates = rows.flatMap((row) => {
    const place = placeOf(row);
    return near(place, radius).map((record) => ({
      row,
      record,
      gap: gapBetween(place, placeOf(record)),
    }));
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
  // Renamed where it stands.
  for (const keyOf of [same('within', 'details'), same('within')]) {
    nearest(keyOf, SAME_SPOT, ({ gone }) => !gone);
  }
}
