import { type Drawing, type Figure, mirrored, stand, standAll } from '../drawing/figure';
import { stamps } from '../drawing/stamps';
import { ash, heather, room, snow } from '../geography/cover';
import { farmed } from '../geography/farms';
import { byRegion } from '../geography/regions';
import { offshore } from '../geography/shoreline';
import { land, mountains, toPlace, woods } from '../geography/terrain';
import type { Field } from '../maths/field';
import { ramp } from '../maths/numbers';
import { noiseFor, randomFor } from '../maths/random';
import { scatter } from '../maths/scatter';
import { heron, sheep, stag, wolf } from './animals';
import { bush, flowers, lilies, reeds, toadstools, tuft } from './plants';
import { cairn, crystals, rock } from './rocks';

const random = randomFor('undergrowth');

const on =
  (cover: Field, odds: number): Field =>
  (x, y) =>
    cover(x, y) > 0.05 ? odds : 0;

/** Gathers a thing into drifts and flocks, which are fewer as `rarity` nears 1. */
function clumped(purpose: string, rarity: number, odds: Field): Field {
  const clumps = noiseFor(purpose, 520);
  return (x, y) => (clumps(x, y * 1.4) > rarity ? odds(x, y) : 0);
}

const eitherWay = (drawing: Drawing) => () => random.pick([drawing, mirrored(drawing)]);

/** Each spot of open ground goes to the first of these whose odds come up. */
const KINDS: [variant: () => Drawing, odds: Field][] = [
  [
    () => sheep(random),
    clumped('flocks', 0.78, byRegion({ hearthmead: 0.4, cairnmoor: 0.3, hallow: 0.3 })),
  ],
  [eitherWay(stag), byRegion({ russetwood: 0.014, hallow: 0.003, blackpine: 0.004 })],
  [eitherWay(wolf), byRegion({ blackpine: 0.01, rimefell: 0.004 })],
  [eitherWay(heron), byRegion({ fen: 0.007 })],
  [() => cairn, byRegion({ cairnmoor: 0.007 })],
  [eitherWay(toadstools), byRegion({ russetwood: 0.04, blackpine: 0.03, fen: 0.006 })],
  [() => crystals(random, '#8FD3F0'), on(snow, 0.012)],
  [() => crystals(random, '#F08A32'), on(ash, 0.008)],
  [() => rock(random, 12, 15, '#6F6066'), on(ash, 0.07)],
  [
    () => rock(random, 11, 13),
    byRegion({ cairnmoor: 0.04, rimefell: 0.02, saltwrack: 0.04, cinderhorn: 0, fen: 0 }, 0.008),
  ],
  [() => bush(random, '#A468AC', '#EBC4EE'), on(heather, 0.3)],
  [() => bush(random, '#7E9440', '#FFD93E'), byRegion({ cairnmoor: 0.04, saltwrack: 0.04 })],
  [() => bush(random, '#CF7C30'), byRegion({ russetwood: 0.09 })],
  [
    () => bush(random, '#5C9E4A'),
    byRegion({ hallow: 0.04, hearthmead: 0.03, blackpine: 0.06, fen: 0.02 }),
  ],
  [() => reeds(random), clumped('reed beds', -0.1, byRegion({ fen: 0.4 }))],
  [
    () => flowers(random, '#FFFDF2'),
    clumped('daisies', 0.5, byRegion({ hallow: 0.35, hearthmead: 0.15 })),
  ],
  [() => flowers(random, '#E8503A'), clumped('poppies', 0.55, byRegion({ hearthmead: 0.35 }))],
  [
    () => flowers(random, '#8290EA'),
    clumped('bluebells', 0.6, byRegion({ hallow: 0.35, blackpine: 0.3 })),
  ],
  [() => tuft(random, '#3D5A2A88'), byRegion({ rimefell: -0.1, cinderhorn: 0 }, 0.22)],
];

const isOpen: Field = (x, y) =>
  Number(room(x, y) > 12 && farmed(x, y) < 0 && mountains(x, y - 50) < 0 && woods(x, y) < 0.1);

/** The small things that only the closest zooms show. */
export function undergrowth(): Figure[] {
  const kinds = KINDS.map(([variant, odds]) => ({ drawing: stamps(random, 56, variant), odds }));
  return scatter(random, 40, isOpen).flatMap(({ x, y }) => {
    const kind = kinds.find(({ odds }) => random.chance(odds(x, y)));
    return kind ? [stand(kind.drawing, x, y, random.between(0.85, 1.2))] : [];
  });
}

export function lilyPads(): Figure[] {
  const stillness = byRegion({ fen: 0.3, hallow: 0.04 });
  const pads = stamps(random, 56, () => lilies(random));
  const odds: Field = (x, y) =>
    offshore(x, y) > 16 && land(x, y) > 60 && toPlace(x, y) > 20
      ? stillness(x, y) * ramp(offshore(x, y), 110, 50)
      : 0;
  return standAll(scatter(random, 44, odds), () => pads);
}
