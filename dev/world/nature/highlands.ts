import type { Point } from '@/lib/geometry';

import { type Figure, stand } from '../drawing/figure';
import { heather, room, snow } from '../geography/cover';
import type { RegionId } from '../geography/gazetteer';
import { VOLCANO } from '../geography/outlines';
import { regionAt } from '../geography/regions';
import { offshore } from '../geography/shoreline';
import { toSite } from '../geography/sites';
import { hills, ice, mountains, toPlace, toRoad, woods } from '../geography/terrain';
import type { Field } from '../maths/field';
import { distance, type Line, line, moved } from '../maths/lines';
import { lerp, ramp } from '../maths/numbers';
import { randomFor } from '../maths/random';
import { scatter } from '../maths/scatter';
import { hill } from './hill';
import { peak, type Rock } from './peak';

const GLACIAL: Rock = {
  sunlit: '#B4BAC8',
  shade: '#5F6C96',
  foot: '#E4ECF4',
  ink: '#2F3556',
  snowline: 130,
};
const GRANITE: Rock = {
  sunlit: '#CDB99A',
  shade: '#77697A',
  foot: '#9BA27A',
  ink: '#3A2E34',
  snowline: 205,
};
const BASALT: Rock = {
  sunlit: '#94766C',
  shade: '#3D3040',
  foot: '#66585A',
  ink: '#211821',
  snowline: 900,
};

const TURF: Partial<Record<RegionId, string>> = {
  rimefell: '#E6EFF8',
  blackpine: '#7FA06A',
  cairnmoor: '#B3B078',
  russetwood: '#CFAE5A',
  cinderhorn: '#75625F',
};
const GRASS = '#A3C56A';
const HEATH = '#A67CA0';
const LOWEST_PEAK = 85;

function rockAt(point: Point): Rock {
  if (snow(point.x, point.y - 90) > 0) return GLACIAL;
  return regionAt(point) === 'cinderhorn' ? BASALT : GRANITE;
}

/** Points along a peak's foot and over its face, as shares of its height. */
const FOOT = line([-0.9, 0.1, -0.4, 0.1, 0, 0.1, 0.4, 0.1, 0.9, 0.1]);
const FACE = line([-0.55, -0.2, 0, -0.2, 0.55, -0.2, -0.3, -0.5, 0.3, -0.5, 0, -0.55, 0, -0.9]);

const isOnLand = ({ x, y }: Point) => offshore(x, y) < -12;

function fits(foot: Point, height: number): boolean {
  const placed = (points: Line) => points.map(({ x, y }) => moved(foot, x * height, y * height));
  const hidesNothing = ({ x, y }: Point) =>
    toRoad(x, y) > 30 && toPlace(x, y) > 0 && toSite(x, y) > 40 + height * 0.25 && ice(x, y) < 0;
  return placed(FOOT).every(isOnLand) && placed([...FOOT, ...FACE]).every(hidesNothing);
}

export function peaks(): Figure[] {
  const random = randomFor('peaks');
  // A peak rises up the map from its foot, so its foot stands south of the ground that it covers.
  const core: Field = (x, y) => mountains(x, y - 70);
  const odds: Field = (x, y) =>
    Number(core(x, y) > 0 && distance(VOLCANO, { x, y: y - 70 }) > VOLCANO.radius + 40);
  return scatter(random, 185, odds).flatMap((foot) => {
    const rock = rockAt(foot);
    const tallest = rock === GLACIAL ? 400 : 290;
    const wanted =
      lerp(120, tallest, ramp(core(foot.x, foot.y), 10, 210)) * random.between(0.7, 1.2);
    const height = [wanted, wanted * 0.7, LOWEST_PEAK].find(
      (tried) => fits(foot, tried) && foot.y - tried > 130,
    );
    return height ? [stand(peak(random, height, rock), foot.x, foot.y)] : [];
  });
}

export function foothills(): Figure[] {
  const random = randomFor('foothills');
  const odds: Field = (x, y) =>
    Math.min(room(x - 70, y), room(x + 70, y), room(x, y - 45)) > 55 &&
    mountains(x, y - 70) < -20 &&
    woods(x, y) < 0
      ? ramp(hills(x, y), -0.2, 0.5) * 0.75
      : 0;
  return scatter(random, 190, odds).map(({ x, y }) => {
    const turf = heather(x, y) > 0 ? HEATH : (TURF[regionAt({ x, y })] ?? GRASS);
    return stand(hill(random, turf), x, y);
  });
}
