// Rounding can bring a marker nearer to its neighbour's old place than to its own, but it never
// changes their order along either axis. So markers that lie close together pair in that order.
import { groupBy } from '@/lib/collections';

import type { Locked, Traits } from './lock';
import { exactly, isEven, split, type Group, type Pairing } from './pairing';
import { gapBetween, perAxis, placeKey, placeOf, sortedAlong } from './places';

const isRecord = (one: Traits): one is Locked => 'id' in one;

const AROUND = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => ({ x, y })));

/** The sets of markers whose squares touch, in a grid of this size. */
function* huddlesIn({ rows, records }: Group, size: number): Generator<Group> {
  const squareOf = (one: Traits, step = { x: 0, y: 0 }) =>
    placeKey({ at: perAxis((axis) => Math.floor(placeOf(one)[axis] / size) + step[axis]) });
  const squares = groupBy([...rows, ...records], squareOf);
  for (const [key, first] of squares) {
    const huddle = [first];
    squares.delete(key);
    for (const [one] of huddle) {
      for (const next of AROUND.map((step) => squareOf(one as Traits, step))) {
        const markers = squares.get(next);
        if (markers && squares.delete(next)) huddle.push(markers);
      }
    }
    const markers = huddle.flat();
    yield { rows: markers.filter((one) => !isRecord(one)), records: markers.filter(isRecord) };
  }
}

/** A huddle's rows, place by place, each with the records that rounding took there. Or nothing. */
function inTheirOrder(huddle: Group, rounding: number): Group[] {
  const { rows, records } = huddle;
  if (!isEven(huddle)) return [];
  const rounded = perAxis((axis) => {
    const now = sortedAlong(axis, rows);
    return new Map(sortedAlong(axis, records).map((old, rank) => [old, now[rank]]));
  });
  const placeNow = (one: Traits) =>
    isRecord(one) ? perAxis((axis) => rounded[axis].get(placeOf(one)[axis]) ?? NaN) : placeOf(one);
  if (!records.every((one) => gapBetween(placeOf(one), placeNow(one)) <= rounding)) return [];

  const places = split(huddle, (one) => placeKey({ at: placeNow(one) })).filter(isEven);
  return places.flatMap((place) => place.rows).length === rows.length ? places : [];
}

/** Pairs the markers that are as they were, but for rounding. */
export function pairUnmoved({ free, same, asTwins }: Pairing, rounding: number) {
  split(free(), exactly).forEach(asTwins);
  for (const alike of split(free(), same('name', 'within', 'details'))) {
    for (const huddle of huddlesIn(alike, rounding))
      inTheirOrder(huddle, rounding).forEach(asTwins);
  }
}
