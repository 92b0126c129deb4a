import { faded, INK } from '../drawing/colour';
import type { Pen } from '../drawing/pen';
import { polylines } from '../drawing/shapes';
import { type Glaze, pigment, wash } from '../drawing/wash';
import type { RegionId } from '../geography/gazetteer';
import { byRegion } from '../geography/regions';
import { cliffHeight, offshore, SHORELINE } from '../geography/shoreline';
import { land, mountains, tarn, toRiver, woods } from '../geography/terrain';
import { type Field, sampled } from '../maths/field';
import { ramp } from '../maths/numbers';
import { noiseFor } from '../maths/random';
import { paintPaving } from '../places/settle';
import { paintGrain } from './grain';
import { paintPatches } from './patches';

/** Each region's ground, in its hollows and on its rises. */
const SOILS: Record<RegionId, [low: string, high: string]> = {
  rimefell: ['#A9BDB0', '#C9D3C6'],
  blackpine: ['#5E8F62', '#93AF72'],
  cairnmoor: ['#A3A872', '#CBBC8C'],
  hallow: ['#82BC68', '#BFDA84'],
  russetwood: ['#C4A24F', '#E3C672'],
  fen: ['#718F58', '#A5AE6A'],
  hearthmead: ['#BCCB68', '#EBDB8A'],
  cinderhorn: ['#8F7662', '#B39772'],
  saltwrack: ['#B5CC7E', '#E3DC9C'],
};

const SAND = pigment('#F5E4B0');
const LUSH = pigment('#6FAE5C');
const FOREST_FLOOR = pigment('#33502F');
const SCREE = pigment('#9C9484');
const SUN = pigment('#FFF7CF');
const SHADE = pigment('#2F4160');

const soils = Object.entries(SOILS).map(([region, [low, high]]) => ({
  share: byRegion({ [region]: 1 }),
  low: pigment(low),
  high: pigment(high),
}));

const rollNoise = noiseFor('relief', 820, 4);
const roll = sampled((x, y) => rollNoise(x, y * 1.45));
const ruggedness = byRegion({ fen: 0.3, hearthmead: 0.7, cairnmoor: 1.3 }, 1);
const canopy = sampled(woods, 32);

const beach: Field = (x, y) =>
  Math.max(ramp(land(x, y), 80, 30) * ramp(cliffHeight(x, y), 34, 12), ramp(tarn(x, y), -44, -14));

function mixSoil(x: number, y: number, glaze: Glaze) {
  const rise = ramp(roll(x, y), -1, 1);
  let covered = 0;
  for (const { share, low, high } of soils) {
    const part = share(x, y);
    if (part < 0.001) continue;
    // Each glaze takes its share of all laid so far, which leaves their weighted mean.
    glaze(low, covered ? (part * (1 - rise)) / (covered + part * (1 - rise)) : 1);
    covered += part;
    glaze(high, (part * rise) / covered);
  }
}

function mixGround(x: number, y: number, glaze: Glaze) {
  if (offshore(x, y) > 24) return;
  mixSoil(x, y, glaze);
  glaze(LUSH, ramp(toRiver(x, y), 170, 20) * 0.4);
  glaze(SCREE, ramp(mountains(x, y), -140, 60) * 0.6);
  glaze(FOREST_FLOOR, ramp(canopy(x, y), -0.15, 0.3) * 0.42);
  glaze(SAND, beach(x, y) * 0.92);
  const slope = (roll(x + 14, y + 14) - roll(x - 14, y - 14)) * ruggedness(x, y);
  glaze(slope > 0 ? SUN : SHADE, Math.min(Math.abs(slope) * 0.26, 0.3));
}

export function paintLand(pen: Pen) {
  pen.within(polylines(SHORELINE), () => {
    wash(pen, mixGround);
    paintPatches(pen);
    paintPaving(pen);
    paintGrain(pen);
    for (const ring of SHORELINE) pen.stroke(ring, '#FFF6CF55', 12);
  });
  for (const ring of SHORELINE) pen.stroke(ring, faded(INK, 0.92), 2.8);
}
