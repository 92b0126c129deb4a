import { type Field, sampled } from '../maths/field';
import { noiseFor } from '../maths/random';
import { byRegion } from './regions';
import { offshore } from './shoreline';
import { toSite } from './sites';
import { ice, toPlace, toRoad } from './terrain';

const driftNoise = noiseFor('drifts', 330, 3);

function blanket(share: Field): Field {
  return (x, y) => {
    const depth = share(x, y) - 0.42;
    return Math.abs(depth) > 0.4 ? depth : depth + driftNoise(x, y * 1.8) * 0.24;
  };
}

export const snow = blanket(byRegion({ rimefell: 1 }));
export const ash = blanket(byRegion({ cinderhorn: 1 }));

/** How much open ground there is round a point: to water, ice, a road or a place's clearing. */
export const room = sampled((x, y) =>
  Math.min(-offshore(x, y), -ice(x, y), toRoad(x, y) - 20, toPlace(x, y) - 34, toSite(x, y) - 62),
);

const moor = byRegion({ cairnmoor: 0.1 }, -2);
const heatherNoise = noiseFor('heather', 620, 4);
export const heather: Field = (x, y) =>
  moor(x, y) < -1.9 ? -2 : moor(x, y) + heatherNoise(x, y * 1.8);
