import type { Point } from '@/lib/geometry';

import { type Field, WORLD_SIZE } from './field';
import type { Random } from './random';

/** Rows stand closer than columns, because the ground is seen at a slant. */
const ROW_SHARE = 0.66;

/** Points on a shaken, staggered grid, each kept with the odds that hold there. */
export function scatter(random: Random, spacing: number, odds: Field): Point[] {
  const points: Point[] = [];
  for (let row = 0; row * spacing * ROW_SHARE < WORLD_SIZE; row++) {
    for (let column = (row % 2) / 2; column * spacing < WORLD_SIZE; column++) {
      const x = (column + random.spread(0.3)) * spacing;
      const y = (row + random.spread(0.3)) * spacing * ROW_SHARE;
      if (random.chance(odds(x, y))) points.push({ x, y });
    }
  }
  return points;
}
