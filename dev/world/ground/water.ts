import { faded, FOAM } from '../drawing/colour';
import type { Pen } from '../drawing/pen';
import { polyline, polylines } from '../drawing/shapes';
import { pigment, wash } from '../drawing/wash';
import { byRegion } from '../geography/regions';
import { offshore } from '../geography/shoreline';
import { land, tarn } from '../geography/terrain';
import { contoursOf } from '../maths/contours';
import { type Field, sampled, WORLD_SIZE } from '../maths/field';
import { ramp } from '../maths/numbers';
import { noiseFor, randomFor } from '../maths/random';
import { scatter } from '../maths/scatter';

/** The sample's `mapBackground` is this too, so that the map has no visible edge. */
const OPEN_SEA = pigment('#1F5673');
const SHALLOWS = pigment('#7CCBCB');
const SHELF = pigment('#3F9DB4');
const DEEPS = pigment('#2A7394');
const PEAT_WATER = pigment('#3F8C8C');
const LAGOON = pigment('#6FDCC8');

const RIPPLES = [
  { out: 26, strength: 0.6, dashes: [] },
  { out: 60, strength: 0.42, dashes: [260, 16, 40, 16] },
  { out: 108, strength: 0.28, dashes: [130, 26, 30, 22] },
  { out: 176, strength: 0.18, dashes: [60, 36, 14, 30] },
];

const swell = sampled(noiseFor('swell', 1100, 4));
const inland = sampled(land, 32);
const lake = sampled(tarn, 64);
const peat = byRegion({ fen: 1 });
const coral = byRegion({ saltwrack: 1 });

/** How far inside the map's edge a point is, with the corners well rounded off. */
const toEdge = sampled((x, y) => {
  const half = WORLD_SIZE / 2;
  return half - ((x - half) ** 6 + (y - half) ** 6) ** (1 / 6);
}, 32);

const depth: Field = (x, y) =>
  (offshore(x, y) * (1 + swell(x, y) * 0.3)) / Math.sqrt(ramp(toEdge(x, y), 0, 900) + 0.001);

export function paintWater(pen: Pen) {
  wash(pen, (x, y, glaze) => {
    const deep = depth(x, y);
    glaze(SHALLOWS, 1);
    glaze(SHELF, ramp(deep, -30, 170));
    glaze(DEEPS, ramp(deep, 110, 520));
    glaze(DEEPS, ramp(lake(x, y), 50, 300) * 0.6);
    glaze(LAGOON, coral(x, y) * ramp(deep, 330, 0) * 0.6);
    glaze(PEAT_WATER, peat(x, y) * ramp(inland(x, y), -80, 120) * 0.75);
    glaze(OPEN_SEA, ramp(deep, 330, 1100));
  });
  paintShelves(pen);
  paintRipples(pen);
  paintWaves(pen);
}

/** Thin washes with hard edges, which step down as the soundings of a chart do. */
function paintShelves(pen: Pen) {
  const shallowerThan = contoursOf((x, y) => -depth(x, y), 16);
  for (const deep of [130, 270, 470]) pen.fill(polylines(shallowerThan(-deep)), '#9FF0E40F');
}

function paintRipples(pen: Pen) {
  const nearerThan = contoursOf((x, y) => -offshore(x, y), 8);
  for (const { out, strength, dashes } of RIPPLES) {
    for (const ring of nearerThan(-out)) {
      pen.stroke(polyline(ring), faded(FOAM, strength), 3, dashes);
    }
  }
}

function paintWaves(pen: Pen) {
  const random = randomFor('waves');
  const crests = [
    'M-30 0q10 1 15-9q5 10 15 9q10 1 15-9q5 10 15 9',
    'M-20 0q13 1 20-11q7 12 20 11M2 11h26',
  ] as const;
  const odds: Field = (x, y) =>
    offshore(x, y) > 230 ? ramp(swell(y, x), -0.8, 0.8) * ramp(toEdge(x, y), 60, 500) * 0.7 : 0;
  for (const point of scatter(random, 150, odds)) {
    const foam = faded(FOAM, random.between(0.2, 0.45));
    pen.at(point, () => pen.stroke(random.pick(crests), foam, 2.6), random.between(0.8, 1.3));
  }
}
