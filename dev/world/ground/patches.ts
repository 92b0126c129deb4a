import type { Pen } from '../drawing/pen';
import { polylines } from '../drawing/shapes';
import { ash, heather, snow } from '../geography/cover';
import { byRegion } from '../geography/regions';
import { offshore } from '../geography/shoreline';
import { contoursOf } from '../maths/contours';
import type { Field } from '../maths/field';
import { noiseFor } from '../maths/random';

const mottle = noiseFor('mottle', 520, 3);

const streaksIn =
  (cover: Field): Field =>
  (x, y) =>
    cover(x, y) < 0 ? -1 : Math.min(cover(x, y) * 5 - 1, mottle(x + y * 0.4, y * 2.8));

/** Lays each colour over all the land where the field lies above that level. */
function patch(pen: Pen, field: Field, ...coats: [level: number, colour: string][]) {
  const above = contoursOf((x, y) => (offshore(x, y) > 40 ? -1 : field(x, y)), 8);
  for (const [level, colour] of coats) pen.fill(polylines(above(level)), colour);
}

const sunlight: Field = (x, y) => mottle(x, y * 2.1);
const longGrass: Field = (x, y) => mottle(y * 2.1, x);
const mist = streaksIn(byRegion({ fen: 0.6 }, -0.4));

/** Washes with hard edges, which stay crisp at the closest zoom. */
export function paintPatches(pen: Pen) {
  patch(pen, sunlight, [0.3, '#FFF8B81F'], [0.7, '#FFF8B81F']);
  patch(pen, longGrass, [0.45, '#1F54301A']);
  patch(pen, mist, [0.1, '#DDEFD81F'], [0.5, '#E8F4E62E']);
  patch(pen, heather, [-0.12, '#AE82A84D'], [0.2, '#9C6CA64D'], [0.6, '#8658A038']);
  patch(pen, snow, [-0.16, '#F0F6FA66'], [0, '#F1F6FAE6']);
  patch(pen, streaksIn(snow), [0.15, '#8FB2DC2E'], [0.6, '#8FB2DC2E']);
  patch(pen, ash, [-0.16, '#54464C4D'], [0.04, '#6A5E649C']);
  patch(pen, streaksIn(ash), [0.05, '#2A202C38'], [0.55, '#2A202C42']);
}
