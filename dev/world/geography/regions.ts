import mapValues from 'lodash/mapValues';

import type { Point } from '@/lib/geometry';

import { distanceTo, type Field, sampled } from '../maths/field';
import { ramp } from '../maths/numbers';
import { noiseFor } from '../maths/random';
import { type RegionId, REGIONS } from './gazetteer';
import { HEARTLANDS } from './outlines';

const REGION_IDS = Object.keys(REGIONS) as RegionId[];
const CELL = 32;
const BORDER_WIDTH = 340;

const driftX = sampled(noiseFor('border east', 900, 3), CELL);
const driftY = sampled(noiseFor('border south', 900, 3), CELL);

const toHeartland = mapValues(HEARTLANDS, (points) => {
  const straight = distanceTo(points, CELL);
  return sampled((x, y) => straight(x + driftX(x, y) * 110, y + driftY(x, y) * 110), CELL);
});

/** The region that a point lies in or, at sea, off. */
export function regionAt({ x, y }: Point): RegionId {
  return REGION_IDS.reduce((best, id) =>
    toHeartland[id](x, y) < toHeartland[best](x, y) ? id : best,
  );
}

const toNearest = sampled((x, y) => toHeartland[regionAt({ x, y })](x, y), CELL);

/** A field that has each region's value there, and blends them across the borders. */
export function byRegion(values: Partial<Record<RegionId, number>>, elsewhere = 0): Field {
  const parts = REGION_IDS.map((id) => ({ away: toHeartland[id], value: values[id] ?? elsewhere }));
  return sampled((x, y) => {
    const nearest = toNearest(x, y);
    let sum = 0;
    let weights = 0;
    for (const { away, value } of parts) {
      const weight = ramp(away(x, y) - nearest, BORDER_WIDTH, 0);
      sum += value * weight;
      weights += weight;
    }
    return sum / weights;
  }, CELL);
}
