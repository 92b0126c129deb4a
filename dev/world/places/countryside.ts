import { camp, windmill } from '../buildings/props';
import { type Drawing, type Figure, scene, standAll } from '../drawing/figure';
import { type SiteKind, SITES } from '../geography/sites';
import { type Line, line, ORIGIN, oval } from '../maths/lines';
import { type Random, randomFor } from '../maths/random';
import { goose, mammoth } from '../nature/animals';
import { flowers } from '../nature/plants';
import { cairn, rock } from '../nature/rocks';
import { broadleaf, conifer } from '../nature/trees';
import { hotSprings, saltPans, scarecrow, signpost } from './curiosities';
import { mine, waysideRuin } from './ruins';
import { cabin, chapel, cottage, farmstead, hall, orchard, sheepfold } from './steadings';

type Design = (random: Random) => Drawing;

const group =
  (spots: Line, design: Design, scale = 1): Design =>
  (random) =>
    scene(standAll(spots, () => design(random), scale));

const DESIGNS: Record<SiteKind, Design> = {
  farmstead,
  hall,
  chapel,
  cottage,
  cabin,
  sheepfold,
  orchard,
  mine,
  saltPans,
  hotSprings,
  ruin: waysideRuin,
  camp: () => camp,
  boulder: (random) => rock(random, 40, 52),
  windmill: group([ORIGIN], () => windmill, 1.25),
  cairn: group([ORIGIN], () => cairn, 1.3),
  signpost: group(line([34, 44]), () => signpost),
  scarecrows: group(line([0, 0, -36, 34]), scarecrow, 1.15),
  geese: group(line([-34, -8, 0, 4, 30, -12, -16, 28, 26, 24]), () => goose),
  mammoths: group(line([-50, 10, 30, -6, 6, 44]), () => mammoth),
  greatTree: group([ORIGIN], (random) => broadleaf(random, '#63A546'), 2.1),
  greatPines: group(oval(0, 0, 74, 40, 7), (random) => conifer(random, '#24514F'), 2),
  poppies: group(
    [...oval(0, 0, 44, 22, 6), ...oval(0, 0, 100, 54, 13)],
    (random) => flowers(random, '#F0483A'),
    1.3,
  ),
};

/** What stands between the towns. */
export function countryside(): Figure[] {
  return (Object.keys(SITES) as SiteKind[]).flatMap((kind) => {
    const random = randomFor(kind);
    return standAll(SITES[kind], () => DESIGNS[kind](random));
  });
}
