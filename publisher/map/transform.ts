import type { Point } from '@/lib/geometry';

export interface Line {
  scale: number;
  offset: number;
}

/** Scales and shifts each axis on its own. */
export type Transform = Record<keyof Point, Line>;

export type Mapping = [from: number, to: number];

export const scaling = (x: number, y = x): Transform => ({
  x: { scale: x, offset: 0 },
  y: { scale: y, offset: 0 },
});

export const IDENTITY = scaling(1);

export function lineThrough([from, to]: Mapping, [otherFrom, otherTo]: Mapping): Line {
  const scale = (otherTo - to) / (otherFrom - from);
  return { scale, offset: to - from * scale };
}

export const along = ({ scale, offset }: Line, value: number) => value * scale + offset;

const toHundredths = (value: number) => Math.round(value * 100) / 100 || 0;

export function transform(by: Transform, { x, y }: Point): Point {
  if (by === IDENTITY) return { x, y };
  return { x: toHundredths(along(by.x, x)), y: toHundredths(along(by.y, y)) };
}
