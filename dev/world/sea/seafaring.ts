import { BANNER, SNOW } from '../drawing/colour';
import { type Drawing, type Figure, mirrored, stand, standAll } from '../drawing/figure';
import { byRegion } from '../geography/regions';
import { offshore } from '../geography/shoreline';
import { land } from '../geography/terrain';
import { rockAt } from '../ground/cliffs';
import type { Field } from '../maths/field';
import { moved, oval } from '../maths/lines';
import { ramp } from '../maths/numbers';
import { noiseFor, randomFor } from '../maths/random';
import { scatter } from '../maths/scatter';
import { gulls } from '../nature/animals';
import { awash, rock } from '../nature/rocks';
import { pike, serpent, whale } from './beasts';
import { ship, skiff } from './boats';

const random = randomFor('sea');
const reefs = noiseFor('reefs', 600);

const SIGHTS = [
  stand(ship(), 3860, 7390, 1.35),
  stand(mirrored(ship(BANNER)), 1380, 3680, 1.35),
  stand(ship(), 5980, 880, 1.3),
  stand(mirrored(ship()), 7560, 2500, 1.3),
  stand(ship('#4A4452'), 800, 6800, 1.3),
  stand(serpent, 7380, 6080, 1.9),
  stand(pike, 4560, 3600),
  stand(whale, 560, 4300, 1.6),
  stand(mirrored(whale), 2060, 620, 1.3),
  stand(skiff(), 3660, 3560, 1.2),
  stand(mirrored(skiff(BANNER)), 4640, 3460, 1.2),
  stand(skiff('#F0B93E'), 4320, 4020, 1.1),
  stand(skiff(BANNER), 3080, 7260, 1.2),
  stand(mirrored(skiff()), 2330, 6720, 1.2),
  stand(skiff(), 4860, 6960, 1.2),
  stand(gulls, 3440, 7230),
  stand(gulls, 3120, 7560),
  stand(gulls, 1950, 7080),
  stand(gulls, 7130, 3300),
  stand(gulls, 3800, 3360, 0.8),
];

function floe(): Drawing {
  const reach = random.between(14, 52);
  const slab = oval(0, 0, reach, reach * 0.5, 7).map((corner) =>
    moved(corner, random.spread(reach * 0.25), random.spread(reach * 0.14)),
  );
  return (pen) => {
    pen.at({ x: 0, y: 7 }, () => pen.solid(slab, '#A3CDE6', '#35608A'));
    pen.solid(slab, SNOW, '#6E97BC', 1.2);
  };
}

/** Odds that hold in the sea from just off the coast to `reach` out. */
const inshore =
  (reach: number, odds: Field): Field =>
  (x, y) =>
    offshore(x, y) > 40 && y > 70 && land(x, y) < 0
      ? odds(x, y) * ramp(offshore(x, y), reach, 40)
      : 0;

export function seafaring(): Figure[] {
  const rockiness = byRegion({ fen: 0, hearthmead: 0, rimefell: 0 }, 0.6);
  const skerries = scatter(
    random,
    70,
    inshore(190, (x, y) => rockiness(x, y) * ramp(reefs(x, y), 0.2, 0.8)),
  );
  const floes = scatter(random, 105, inshore(430, byRegion({ rimefell: 0.7 })));
  return [
    ...SIGHTS,
    ...standAll(floes, () => floe()),
    ...skerries.map((foot) => {
      const reach = random.between(9, 24);
      const stack = rock(random, reach, reach * random.between(0.9, 2.6), rockAt(foot));
      return stand(awash(stack, reach), foot.x, foot.y);
    }),
  ];
}
