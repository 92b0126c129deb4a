import type { Point } from '@/lib/geometry';

import { lerp, ramp, TURN } from './numbers';
import { noiseFor } from './random';

export type Line = readonly Point[];

/** Reads `x, y, x, y, ...` as points. */
export function line(coordinates: readonly number[]): Point[] {
  return coordinates.flatMap((x, index) =>
    index % 2 === 0 ? [{ x, y: coordinates[index + 1] ?? 0 }] : [],
  );
}

export function distance(a: Point, b: Point): number {
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function towards(from: Point, to: Point, share: number): Point {
  return { x: lerp(from.x, to.x, share), y: lerp(from.y, to.y, share) };
}

export function segments(points: Line): [Point, Point][] {
  return points.slice(1).map((point, index) => [points[index] ?? point, point]);
}

export function closed(points: Line): Point[] {
  return [...points, ...points.slice(0, 1)];
}

export function oval(x: number, y: number, across: number, down: number, corners = 24): Point[] {
  return Array.from({ length: corners }, (_, index) => ({
    x: x + Math.cos((index / corners) * TURN) * across,
    y: y + Math.sin((index / corners) * TURN) * down,
  }));
}

/** A Catmull-Rom curve through the points, with a point about every `step`. */
export function curveThrough(points: Line, step = 8): Point[] {
  const curve = segments(points).flatMap(([from, to], index) => {
    const before = points[index - 1] ?? from;
    const after = points[index + 2] ?? to;
    const count = Math.ceil(distance(from, to) / step);
    return Array.from({ length: count }, (_, part) => ({
      x: spline(before.x, from.x, to.x, after.x, part / count),
      y: spline(before.y, from.y, to.y, after.y, part / count),
    }));
  });
  return [...curve, ...points.slice(-1)];
}

function spline(a: number, b: number, c: number, d: number, t: number): number {
  return b + 0.5 * t * (c - a + t * (2 * a - 5 * b + 4 * c - d + t * (3 * (b - c) + d - a)));
}

const swayX = noiseFor('sway east', 380, 2);
const swayY = noiseFor('sway south', 380, 2);

/** A curve that strays by up to `sway` but keeps both its ends. */
export function meander(points: Line, sway: number): Point[] {
  return curveThrough(points).map(({ x, y }, index, curve) => {
    const reach = sway * ramp(Math.min(index, curve.length - 1 - index), 0, 24);
    return { x: x + swayX(x, y) * reach, y: y + swayY(x, y) * reach };
  });
}
