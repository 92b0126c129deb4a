import { house } from '../buildings/house';
import { camp, haystack, windmill } from '../buildings/props';
import { type Drawing, type Figure, scene, stand } from '../drawing/figure';
import { SITES } from '../geography/sites';
import { randomFor } from '../maths/random';
import { waysideRuin } from './ruins';

const random = randomFor('countryside');

function farmstead(): Drawing {
  return scene([
    stand(
      house({ wall: '#F8ECD0', roof: random.pick(['#D9B057', '#CF5A3A']), walling: 'timbered' }),
      -26,
      8,
    ),
    stand(
      house({ wall: '#B9573A', roof: '#8A6A4A', walling: 'logs', gable: 'right', length: 48 }),
      34,
      -10,
    ),
    stand(haystack, 24, 32),
    stand(haystack, 52, 26, 0.8),
  ]);
}

/** What stands between the towns. */
export function countryside(): Figure[] {
  return [
    ...SITES.windmills.map(({ x, y }) => stand(windmill, x, y, 1.25)),
    ...SITES.farmsteads.map(({ x, y }) => stand(farmstead(), x, y)),
    ...SITES.camps.map(({ x, y }) => stand(camp, x, y)),
    ...SITES.ruins.map(({ x, y }) => stand(waysideRuin(random), x, y)),
  ];
}
