// A k-d tree. Listing all that lies within a radius would not do: in a clump, that is everything.
import partition from 'lodash/partition';

import type { Point } from '@/lib/geometry';

import { gapBetween, placeOf, type Placed } from './places';

const LEAF_SIZE = 12;

interface Box<One> {
  markers: One[];
  low: Point;
  high: Point;
  halves?: [Box<One>, Box<One>];
}

function boxOf<One extends Placed>(markers: One[]): Box<One> {
  const low = { x: Infinity, y: Infinity };
  const high = { x: -Infinity, y: -Infinity };
  for (const { x, y } of markers.map(placeOf)) {
    low.x = Math.min(low.x, x);
    low.y = Math.min(low.y, y);
    high.x = Math.max(high.x, x);
    high.y = Math.max(high.y, y);
  }
  const axis = high.x - low.x > high.y - low.y ? 'x' : 'y';
  const middle = (low[axis] + high[axis]) / 2;
  const canSplit = markers.length > LEAF_SIZE && low[axis] <= middle && middle < high[axis];
  if (!canSplit) return { markers, low, high };
  const [lower, upper] = partition(markers, (one) => placeOf(one)[axis] <= middle);
  return { markers: [], low, high, halves: [boxOf(lower), boxOf(upper)] };
}

const gapTo = ({ low, high }: Box<unknown>, { x, y }: Point) =>
  Math.sqrt(Math.max(low.x - x, 0, x - high.x) ** 2 + Math.max(low.y - y, 0, y - high.y) ** 2);

/** Finds the `count` markers nearest to a place, nearest first, of those in reach that fit. */
export function finderOf<One extends Placed>(markers: One[]) {
  const root = boxOf(markers);
  return (place: Point, reach: number, count = 1, fits?: (one: One) => unknown) => {
    let found: { one: One; gap: number }[] = [];
    const isNear = (gap: number) => gap <= reach && gap < (found[count - 1]?.gap ?? Infinity);

    function visit(box: Box<One>) {
      const least = gapTo(box, place);
      for (const one of box.markers) {
        if (!isNear(least)) return;
        const gap = gapBetween(place, placeOf(one));
        if (!isNear(gap) || (fits && !fits(one))) continue;
        found = [...found, { one, gap }].sort((a, b) => a.gap - b.gap).slice(0, count);
      }
      if (!box.halves || !isNear(least)) return;
      const [lower, upper] = box.halves;
      const isLowerNearer = gapTo(lower, place) < gapTo(upper, place);
      visit(isLowerNearer ? lower : upper);
      visit(isLowerNearer ? upper : lower);
    }
    visit(root);
    return found.map(({ one }) => one);
  };
}
