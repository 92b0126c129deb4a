import type { Point } from '@/lib/geometry';

import { IDENTITY, type Transform } from '../map/transform';
import type { Frame, Traits } from './lock';

/** How far rounding can move a marker, before and after the map has moved in this way. */
export const roundingUnder = ({ x, y }: Transform) => 1 + Math.max(1, x.scale, y.scale);

/** How far an untouched marker can be from its record. Places are kept to hundredths of a pixel. */
export const blurUnder = (drift: Transform) => (drift === IDENTITY ? 0.1 : roundingUnder(drift));

/** How far a marker with namesakes may move. Any further, and it is taken for another one. */
export const longestNudge = ({ width, height }: Frame) =>
  Math.max(100, width * 0.03, height * 0.03);

export type Placed = Pick<Traits, 'at'>;

const NOWHERE = { x: 0, y: 0 };

/** Rows that are no markers all share one place. */
export const placeOf = ({ at }: Placed): Point => at ?? NOWHERE;

export const placeKey = ({ at }: Placed) => `${at?.x} ${at?.y}`;

export const gapBetween = (a: Point, b: Point) => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

export const gapOf = (a: Placed, b: Placed) => gapBetween(placeOf(a), placeOf(b));

export const perAxis = <Value>(valueOf: (axis: keyof Point) => Value) => ({
  x: valueOf('x'),
  y: valueOf('y'),
});

export const sortedAlong = (axis: keyof Point, markers: Placed[]) =>
  markers.map((one) => placeOf(one)[axis]).sort((a, b) => a - b);

export const describePoint = ({ x, y }: Point) => `${Math.round(x)}, ${Math.round(y)}`;
