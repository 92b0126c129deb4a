import type { MapExtent, Point } from '@/lib/geometry';

import { IDENTITY, lineThrough, transform, type Transform } from '../map/transform';
import type { Settings } from '../source/settings';
import type { SourceRow } from '../tables/row';

/** From the game's coordinates to map pixels. An axis that points the other way scales negatively. */
export function projectionOf({ coordinates }: Settings): Transform {
  if (!coordinates) return IDENTITY;
  const [a, b] = coordinates;
  const axis = (i: 0 | 1) => lineThrough([a.game[i], a.map[i]], [b.game[i], b.map[i]]);
  return { x: axis(0), y: axis(1) };
}

/** A row's place in map pixels: the top left corner, if its cells are wrong. */
export function positionOf(row: SourceRow, projection: Transform): Point {
  const [x, y] = [row.need('x').number('x'), row.need('y').number('y')];
  if (x === undefined || y === undefined) return { x: 0, y: 0 };
  return transform(projection, { x, y });
}

export function warnIfOffMap(row: SourceRow, { x, y }: Point, { width, height }: MapExtent) {
  const axis = x < 0 || x > width ? 'x' : y < 0 || y > height ? 'y' : undefined;
  if (axis) {
    row.warn(axis, `This is at pixel ${x}, ${y}: off the map, which is ${width}x${height}.`);
  }
}
