import type { Point } from '@/lib/geometry';

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** lodash's cannot be called on the UI thread. */
export function clamp(value: number, least: number, most: number): number {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

export function distance(a: Point, b: Point): number {
  'worklet';
  return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

export function middleOf(box: Box): Point {
  'worklet';
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

export function encloses(outer: Box, inner: Box): boolean {
  'worklet';
  const across = outer.left <= inner.left && outer.right >= inner.right;
  return across && outer.top <= inner.top && outer.bottom >= inner.bottom;
}

export function contains(box: Box, { x, y }: Point): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function boxAround(points: readonly Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    box.left = Math.min(box.left, x);
    box.top = Math.min(box.top, y);
    box.right = Math.max(box.right, x);
    box.bottom = Math.max(box.bottom, y);
  }
  return box;
}

export function overlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function sharedArea(a: Box, b: Box): number {
  if (!overlap(a, b)) return 0;
  const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
  return across * (Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top));
}
