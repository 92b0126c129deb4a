import type { Pen } from '../drawing/pen';
import { polylines } from '../drawing/shapes';
import { ash, heather, snow } from '../geography/cover';
import { byRegion } from '../geography/regions';
import { offshore } from '../geography/shoreline';
import { contoursOf } from '../maths/contours';
import type { Field } from '../maths/field';
import { noiseFor } from '../maths/random';

interface Patch {
  field: Field;
  /** The colour that is laid over all that lies above each level. */
  layers: [level: number, colour: string][];
}

const mottle = noiseFor('mottle', 520, 3);

const streaksIn =
  (cover: Field): Field =>
  (x, y) =>
    cover(x, y) < 0 ? -1 : Math.min(cover(x, y) * 5 - 1, mottle(x + y * 0.4, y * 2.8));

const PATCHES: Patch[] = [
  {
    field: (x, y) => mottle(x, y * 2.1),
    layers: [
      [0.3, '#FFF8B81F'],
      [0.7, '#FFF8B81F'],
    ],
  },
  { field: (x, y) => mottle(y * 2.1, x), layers: [[0.45, '#1F54301A']] },
  {
    field: streaksIn(byRegion({ fen: 0.6 }, -0.4)),
    layers: [
      [0.1, '#DDEFD81F'],
      [0.5, '#E8F4E62E'],
    ],
  },
  {
    field: heather,
    layers: [
      [-0.12, '#AE82A84D'],
      [0.2, '#9C6CA64D'],
      [0.6, '#8658A038'],
    ],
  },
  {
    field: snow,
    layers: [
      [-0.16, '#F0F6FA66'],
      [0, '#F1F6FAE6'],
    ],
  },
  {
    field: streaksIn(snow),
    layers: [
      [0.15, '#8FB2DC2E'],
      [0.6, '#8FB2DC2E'],
    ],
  },
  {
    field: ash,
    layers: [
      [-0.16, '#54464C4D'],
      [0.04, '#6A5E649C'],
    ],
  },
  {
    field: streaksIn(ash),
    layers: [
      [0.05, '#2A202C38'],
      [0.55, '#2A202C42'],
    ],
  },
];

/** Washes with hard edges: sunlit grass, fen mist, heather, snow and ash. */
export function paintPatches(pen: Pen) {
  for (const { field, layers } of PATCHES) {
    const above = contoursOf((x, y) => (offshore(x, y) > 40 ? -1 : field(x, y)), 8);
    for (const [level, colour] of layers) pen.fill(polylines(above(level)), colour);
  }
}
