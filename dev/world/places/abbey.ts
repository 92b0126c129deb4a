import { house } from '../buildings/house';
import { broken, spire, tower } from '../buildings/tower';
import { crumbling, type Elevation, wall } from '../buildings/wall';
import { type Figure, stand, standAll } from '../drawing/figure';
import { ellipse, pointedArch } from '../drawing/shapes';
import { line, oval } from '../maths/lines';
import { randomFor } from '../maths/random';
import { bush } from '../nature/plants';
import { awash, rock } from '../nature/rocks';
import { poplar, willow } from '../nature/trees';
import { column } from './ruins';

const LIMESTONE = '#F0E8D4';
const VERDIGRIS = '#4A9C98';

const westFront: Elevation = (length) => {
  const middle = length / 2;
  const rose = oval(middle, -116, 15, 15, 6).map(({ x, y }) => ellipse(x, y, 6.2));
  const doors =
    pointedArch(middle, 0, 32, 70) +
    pointedArch(19, -26, 13, 52) +
    pointedArch(length - 19, -26, 13, 52);
  return `M0 0V-112L${middle}-182L${length}-112V0Z${rose.join('')}${ellipse(middle, -116, 5.5)}${doors}`;
};

export function drownedAbbey(): Figure[] {
  const random = randomFor('abbey');
  const steeple = (radius: number, height: number) =>
    tower({ radius, height, stone: LIMESTONE, crown: spire(VERDIGRIS, 3.2) });
  const choir = { wall: LIMESTONE, roof: VERDIGRIS, walling: 'stone' } as const;
  return [
    stand(steeple(33, 178), 62, -50),
    stand(house({ ...choir, length: 104, width: 58, height: 66, gable: 'right' }), 126, -6),
    wall({ x: -140, y: 4 }, { x: 34, y: -70 }, crumbling(random, 60, 112), LIMESTONE),
    wall({ x: -30, y: 56 }, { x: 100, y: 4 }, crumbling(random, 92, 40), LIMESTONE),
    wall({ x: -142, y: 16 }, { x: -34, y: 60 }, westFront, LIMESTONE, 9),
    stand(steeple(13, 128), -146, 20),
    stand(steeple(13, 128), -30, 66),
    stand(willow(random, '#8DB862'), -204, 30, 1.2),
    stand(poplar(random, '#3F8A4B'), 206, 6, 1.1),
    stand(poplar(random, '#3F8A4B'), -90, -84, 1.1),
    ...standAll(line([50, 84, 78, 74, 106, 84, 72, 104, 134, 70]), () =>
      rock(random, 6, 17, LIMESTONE),
    ),
    ...standAll(line([-164, 44, 6, 62, 170, 44]), () => bush(random, '#5C9E4A'), 1.2),
    // The cloister and its bell tower lie under the Tarn.
    stand(
      awash(tower({ radius: 24, height: 30, stone: LIMESTONE, crown: spire(VERDIGRIS, 3) }), 26),
      372,
      110,
    ),
    stand(awash(tower({ radius: 22, height: 40, stone: LIMESTONE, crown: broken }), 24), -350, 130),
    ...standAll(line([-170, 226, -104, 250, -36, 262, 180, 232, 246, 204]), () =>
      awash(column(random, LIMESTONE), 11),
    ),
  ];
}
