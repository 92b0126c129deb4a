import clamp from 'lodash/clamp';

import { type Drawing, type Figure, stand } from '../drawing/figure';
import { stamps } from '../drawing/stamps';
import { room, snow } from '../geography/cover';
import { farmed } from '../geography/farms';
import type { RegionId } from '../geography/gazetteer';
import { byRegion, regionAt } from '../geography/regions';
import { mountains, toRoad, woods } from '../geography/terrain';
import type { Field } from '../maths/field';
import { moved } from '../maths/lines';
import { lerp, ramp } from '../maths/numbers';
import { noiseFor, randomFor } from '../maths/random';
import { scatter } from '../maths/scatter';
import { appleTree, broadleaf, conifer, deadTree, poplar, willow } from './trees';

const random = randomFor('forests');
const species = (variant: () => Drawing) => stamps(random, 100, variant);
const leafy = (leaf: string, bark?: string) => species(() => broadleaf(random, leaf, bark));
const needled = (needles: string, snowy = false) => species(() => conifer(random, needles, snowy));

const BIRCH_BARK = '#F1EADA';

/** Neighbours in a list grow side by side, and those in its middle are the commonest. */
const SPECIES: Record<RegionId, Drawing[]> = {
  rimefell: [needled('#41767A', true), needled('#356B68', true)],
  blackpine: ['#24514F', '#255A4C', '#2D6A4F', '#3C7B52', '#5A8F4E'].map((needles) =>
    needled(needles),
  ),
  cairnmoor: [needled('#4A7455'), leafy('#9CAE55', BIRCH_BARK)],
  hallow: [
    needled('#3C7B52'),
    leafy('#3F8A4B'),
    leafy('#559E48'),
    leafy('#74B24A'),
    leafy('#9CC452', BIRCH_BARK),
  ],
  russetwood: [
    leafy('#AE4632'),
    leafy('#C95C30'),
    leafy('#DC7C34'),
    leafy('#E69E3C'),
    leafy('#EBC052', BIRCH_BARK),
    leafy('#A3A53F'),
  ],
  fen: [
    species(() => deadTree(random, '#A39A80')),
    species(() => willow(random, '#6C9459')),
    species(() => willow(random, '#98B064')),
  ],
  hearthmead: [
    species(() => poplar(random, '#5C9A48')),
    leafy('#63A546'),
    leafy('#8ABA4A'),
    species(() => appleTree(random)),
  ],
  cinderhorn: [species(() => deadTree(random, '#40343A'))],
  saltwrack: [leafy('#6FA862'), species(() => poplar(random, '#4C8C62'))],
};

const stands = noiseFor('stands', 560, 2);
const strays = byRegion(
  { saltwrack: 0.11, cinderhorn: 0.07, fen: 0.07, rimefell: 0.05, cairnmoor: 0.008 },
  0.03,
);

const odds: Field = (x, y) => {
  const hidesSomething = room(x, y - 36) < 8 || toRoad(x, y - 60) < 22;
  if (hidesSomething || room(x, y) < 16 || farmed(x, y) > 0) return 0;
  return (
    lerp(strays(x, y), 0.95, ramp(woods(x, y), -0.12, 0.12)) * ramp(mountains(x, y - 50), 50, -40)
  );
};

export function forests(): Figure[] {
  return scatter(random, 50, odds).flatMap((foot) => {
    const nearby = regionAt(moved(foot, random.spread(130), random.spread(130)));
    const kinds = SPECIES[snow(foot.x, foot.y) > -0.1 ? 'rimefell' : nearby];
    const share = clamp(0.5 + stands(foot.x, foot.y) * 0.4 + random.spread(0.2), 0, 0.99);
    const tree = kinds[Math.floor(share * kinds.length)];
    const size = lerp(0.88, 1.1, ramp(woods(foot.x, foot.y), 0, 0.6)) * random.between(0.82, 1.18);
    return tree ? [stand(tree, foot.x, foot.y, size)] : [];
  });
}
