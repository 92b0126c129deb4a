import type { Point } from '@/lib/geometry';

import { depthInDiscs, depthInside, distanceTo, type Field, sampled } from '../maths/field';
import { curveThrough, distance } from '../maths/lines';
import { lerp, ramp } from '../maths/numbers';
import { noiseFor } from '../maths/random';
import { PLACES } from './gazetteer';
import {
  FROZEN_LAKE,
  ISLES,
  MAINLAND,
  MERES,
  RANGES,
  TARN,
  TARN_ISLAND,
  VOLCANO,
} from './outlines';
import { byRegion, regionAt } from './regions';
import { HIGHWAYS, RIVERS, TRAILS } from './routes';

// Fields named for a thing are positive inside it. Those named `to...` are distances.

function roughened(purpose: string, depth: Field, wavelength: number, reach: number): Field {
  const noise = noiseFor(purpose, wavelength, 5);
  return (x, y) => {
    const smooth = depth(x, y);
    return Math.abs(smooth) > reach * 3 ? smooth : smooth + noise(x, y) * reach;
  };
}

const places = Object.values(PLACES);

export const land = roughened('coast', depthInside([MAINLAND, ...ISLES]), 560, 72);
export const tarn = roughened('tarn', depthInside([TARN, TARN_ISLAND]), 420, 32);
export const ice = roughened('ice', depthInside([FROZEN_LAKE]), 380, 34);

const rivers = depthInDiscs(
  RIVERS.flatMap(({ course, sourceWidth, mouthWidth }) =>
    curveThrough(course, 3).map((middle, index, { length }) => ({
      ...middle,
      radius: lerp(sourceWidth, mouthWidth, index / length) / 2,
    })),
  ),
  4,
);

export const toRoad = distanceTo([...HIGHWAYS, ...TRAILS].flat());
export const toRiver = distanceTo(RIVERS.flatMap((river) => river.course));
/** Negative within a place's clearing. */
export const toPlace = sampled(
  (x, y) => Math.min(...places.map((place) => distance(place, { x, y }) - place.radius)),
  32,
);

const toRange = distanceTo(
  RANGES.flatMap((spine) => curveThrough(spine)),
  32,
);
const rangeNoise = noiseFor('ranges', 620);
export const mountains: Field = (x, y) =>
  Math.max(
    220 + rangeNoise(x, y) * 60 - toRange(x, y),
    VOLCANO.radius - distance(VOLCANO, { x, y }),
  );

const poolNoise = noiseFor('pools', 420, 2);
const wetness = byRegion({ fen: -0.28 }, -2);
const pools: Field = (x, y) => {
  const wet = wetness(x, y);
  if (wet < -1.5) return wet;
  const room = Math.min(toRoad(x, y), toRiver(x, y) - 40, toPlace(x, y) + 40, land(x, y) - 50);
  return wet + poolNoise(x, y * 1.7) - 1.5 * ramp(room, 70, 0);
};

const meres = roughened('meres', depthInside(MERES), 200, 9);

/** Roughly how far a point is from open water of any kind; negative in it. */
export const dry: Field = (x, y) => {
  const inland = land(x, y);
  if (inland < 0) return inland;
  return Math.min(inland, -tarn(x, y), -meres(x, y), -rivers(x, y), -pools(x, y) * 70);
};

const woodNoise = noiseFor('woods', 760, 3);
const woodedness = byRegion(
  {
    blackpine: 0.55,
    russetwood: 0.5,
    hallow: -0.16,
    hearthmead: -0.42,
    fen: -0.4,
    rimefell: -0.3,
    cairnmoor: -0.7,
  },
  -1.3,
);
export const woods: Field = (x, y) =>
  woodedness(x, y) + woodNoise(x, y) * 0.8 - 1.6 * ramp(toPlace(x, y), 90, -30);

const hillNoise = noiseFor('hills', 900, 2);
const hilliness = byRegion({ cairnmoor: 0.6, fen: -2, saltwrack: -2 }, -0.55);
export const hills: Field = (x, y) =>
  hilliness(x, y) + hillNoise(x, y) * 0.7 + ramp(mountains(x, y), -260, -40);

type Ground =
  | 'sea'
  | 'lake'
  | 'river'
  | 'shore'
  | 'meadow'
  | 'forest'
  | 'marsh'
  | 'hills'
  | 'mountain'
  | 'snow'
  | 'ash'
  | 'town'
  | 'road';

/** What the map shows at a point. The frozen lake and the fen's pools count as lake, meres as marsh. */
export function groundAt(point: Point): Ground {
  const { x, y } = point;
  if (land(x, y) < 0) return 'sea';
  if (tarn(x, y) > 0 || ice(x, y) > 0 || pools(x, y) > 0) return 'lake';
  if (rivers(x, y) > 0) return 'river';
  if (places.some((place) => place.kind === 'town' && distance(place, point) < place.radius)) {
    return 'town';
  }
  if (toRoad(x, y) < 16) return 'road';
  if (meres(x, y) > 0) return 'marsh';
  if (land(x, y) < 60 || tarn(x, y) > -45) return 'shore';
  if (mountains(x, y) > 0) return 'mountain';
  if (woods(x, y) > 0) return 'forest';
  const region = regionAt(point);
  if (region === 'saltwrack') return 'shore';
  if (region === 'rimefell') return 'snow';
  if (region === 'cinderhorn') return 'ash';
  if (region === 'fen') return 'marsh';
  return hills(x, y) > 0 ? 'hills' : 'meadow';
}
