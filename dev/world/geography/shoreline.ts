import { contoursOf } from '../maths/contours';
import { distanceTo, type Field, sampled } from '../maths/field';
import { moved } from '../maths/lines';
import { ramp } from '../maths/numbers';
import { noiseFor } from '../maths/random';
import { byRegion } from './regions';
import { dry, land, toPlace, toRiver } from './terrain';

const BANK_HEIGHT = 5;
const FEWEST_CORNERS = 14;

/** Every edge between land and water: coasts, lakes, rivers and pools. */
export const SHORELINE = contoursOf(dry, 4)(0).filter((ring) => ring.length >= FEWEST_CORNERS);

const cliffNoise = noiseFor('cliffs', 700, 2);
const cragginess = byRegion({
  cairnmoor: 74,
  cinderhorn: 70,
  rimefell: 56,
  blackpine: 52,
  russetwood: 40,
  hearthmead: 26,
  saltwrack: 22,
});

export const cliffHeight: Field = (x, y) =>
  cragginess(x, y) *
  ramp(cliffNoise(x, y), -1.1, 0.4) *
  ramp(land(x, y), 160, 60) *
  ramp(Math.min(toRiver(x, y), toPlace(x, y) + 20), 50, 220);

/** The shoreline as it is seen from the south: at the foot of its banks and cliffs. */
export const WATERLINE = SHORELINE.map((ring) =>
  ring.map((point) => moved(point, 0, BANK_HEIGHT + cliffHeight(point.x, point.y))),
);

const toShore = distanceTo([...SHORELINE, ...WATERLINE].flat(), 8);

/** How far out on the water a point is; negative on land. */
export const offshore = sampled((x, y) => (dry(x, y) > 0 ? -1 : 1) * toShore(x, y), 8);
