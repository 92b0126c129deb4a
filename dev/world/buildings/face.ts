import type { Point } from '@/lib/geometry';

import type { Pen } from '../drawing/pen';
import { repeated } from '../drawing/shapes';
import { distance } from '../maths/lines';

/** Draws flat on the upright plane between two points of the ground, with x running along it. */
export function onFace(pen: Pen, from: Point, to: Point, draw: (length: number) => void) {
  const length = distance(from, to);
  const [east, south] = [(to.x - from.x) / length, (to.y - from.y) / length];
  pen.transformed([east, south, 0, 1, from.x, from.y], () => draw(length));
}

/** The joints of a few blocks, which is enough to make a face read as stone. */
export function masonry(from: number, to: number, height: number): string {
  return repeated(6, height, 8, (up, course) =>
    repeated(from + ((course * 13) % 22), to - 8, 27, (x) => `M${x} ${-up}h9m-3 0v4`),
  );
}
