import { contours } from 'd3-contour';

import { type Field, WORLD_SIZE } from './field';
import type { Line } from './lines';

/** Measures a field once, and gives the closed rings round all that lies above any level. */
export function contoursOf(field: Field, cell: number): (level: number) => Line[] {
  const side = WORLD_SIZE / cell;
  const values = new Array<number>(side * side);
  for (let row = 0; row < side; row++) {
    for (let column = 0; column < side; column++) {
      values[row * side + column] = field((column + 0.5) * cell, (row + 0.5) * cell);
    }
  }
  const tracer = contours().size([side, side]);
  return (level) =>
    tracer
      .contour(values, level)
      .coordinates.flat()
      .map((ring) => ring.map(([x = 0, y = 0]) => ({ x: x * cell, y: y * cell })));
}
