import KDBush from 'kdbush';
import memoize from 'lodash/memoize';

import { groupBy } from '@/lib/collections';
import type { Point } from '@/lib/geometry';

import type { Frame, Traits } from './lock';

/** Rounding after a rescale moves a marker by up to this many pixels. */
export const SAME_SPOT = 2;

export const placeOf = ({ at }: Traits): Point => at ?? { x: 0, y: 0 };

export const gapBetween = (a: Point, b: Point) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** How far a marker with namesakes may move. Any further, and it is taken for another one. */
export const longestNudge = ({ width, height }: Frame) =>
  Math.max(100, width * 0.03, height * 0.03);

/** Finds the markers within a radius of a place. */
export function finderOf<One extends Traits>(markers: One[]) {
  const index = new KDBush(markers.length);
  for (const { x, y } of markers.map(placeOf)) index.add(x, y);
  index.finish();
  return ({ x, y }: Point, radius: number) =>
    index.within(x, y, radius).flatMap((at) => markers[at] ?? []);
}

/** A finder for each name. */
export function findersOf<One extends Traits>(markers: One[]) {
  const named = groupBy(markers, ({ name }) => name);
  return memoize((name: string) => finderOf(named.get(name) ?? []));
}
