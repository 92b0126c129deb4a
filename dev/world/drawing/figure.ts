import sortBy from 'lodash/sortBy';

import type { Point } from '@/lib/geometry';

import type { Line } from '../maths/lines';
import type { Pen } from './pen';

/** Something drawn with its foot at the origin. */
export type Drawing = (pen: Pen) => void;

/** A drawing that stands somewhere. */
export interface Figure extends Point {
  drawing: Drawing;
  scale: number;
}

export function stand(drawing: Drawing, x: number, y: number, scale = 1): Figure {
  return { drawing, x, y, scale };
}

/** Stands a fresh drawing on each of the spots. */
export function standAll(spots: Line, drawing: () => Drawing, scale = 1): Figure[] {
  return spots.map(({ x, y }) => stand(drawing(), x, y, scale));
}

/** Moves figures that were laid out round the origin to a place on the map. */
export function around(centre: Point, figures: readonly Figure[]): Figure[] {
  return figures.map((figure) => ({ ...figure, x: centre.x + figure.x, y: centre.y + figure.y }));
}

export function mirrored(drawing: Drawing): Drawing {
  return (pen) => pen.transformed([-1, 0, 0, 1, 0, 0], drawing);
}

/** Draws from north to south, so that nearer figures hide farther ones. */
export function scene(figures: readonly Figure[]): Drawing {
  return (pen) => {
    for (const figure of sortBy(figures, 'y')) pen.at(figure, figure.drawing, figure.scale);
  };
}
