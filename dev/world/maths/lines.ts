import type { Point } from '@/lib/geometry';

import { lerp, ramp, TURN } from './numbers';
import { noiseFor, type Random } from './random';

export type Line = readonly Point[];

export interface Disc extends Point {
  radius: number;
}

export const ORIGIN: Point = { x: 0, y: 0 };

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

export function moved(point: Point, east: number, south: number): Point {
  return { x: point.x + east, y: point.y + south };
}

/** The point that lies a share of the way along a line of evenly spaced points. */
export function along(points: Line, share: number): Point {
  const steps = share * (points.length - 1);
  const from = points[Math.floor(steps)] ?? ORIGIN;
  return towards(from, points[Math.ceil(steps)] ?? from, steps % 1);
}

export function reversed(points: Line): Point[] {
  return [...points].reverse();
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

/** A jagged line that runs off over the ground in some direction, a `stride` at a time. */
export function crack(random: Random, start: Point, stride: number): Point[] {
  const heading = random.between(0, TURN);
  let tip = start;
  return Array.from({ length: 7 }, () => {
    const angle = heading + random.spread(1);
    tip = moved(tip, Math.cos(angle) * stride, Math.sin(angle) * stride * 0.55);
    return tip;
  });
}

/** Breaks each stretch of a line in two, at a point pushed aside by a share of its length. */
export function jagged(random: Random, points: Line, roughness: number): Point[] {
  const broken = segments(points).flatMap(([from, to]) => {
    const reach = distance(from, to) * roughness;
    const middle = towards(from, to, random.between(0.35, 0.65));
    return [from, moved(middle, random.spread(reach), random.spread(reach))];
  });
  return [...broken, ...points.slice(-1)];
}
