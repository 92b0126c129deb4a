import { house } from '../buildings/house';
import { broken, spire, tower } from '../buildings/tower';
import { crumbling, type Elevation, wall } from '../buildings/wall';
import { BANNER, DOORWAY, faded, FOAM, INK, lit, SNOW, STONE, TIMBER } from '../drawing/colour';
import { type Drawing, type Figure, scene, stand, standAll } from '../drawing/figure';
import { billow, repeated, roundArch, upright } from '../drawing/shapes';
import { line } from '../maths/lines';
import { type Random, randomFor } from '../maths/random';
import { bush, lilies, reeds } from '../nature/plants';
import { rock } from '../nature/rocks';

export function column(random: Random, stone = STONE): Drawing {
  const height = random.between(22, 58);
  return (pen) => {
    pen.rounded(`M-8 0V${-height}l6-5l4 6l6 2V0Q0 6-8 0Z`, stone, `M3 9V${-height - 9}`);
    pen.stroke(`M-3 0V${6 - height}`, faded(INK, 0.3), 1);
  };
}

/** A corner of some forgotten building. */
export function waysideRuin(random: Random): Drawing {
  return scene([
    wall({ x: -66, y: 12 }, { x: 0, y: -18 }, crumbling(random, 20, 62)),
    wall({ x: 0, y: -18 }, { x: 72, y: 12 }, crumbling(random, 66, 26)),
    stand(tower({ radius: 17, height: random.between(56, 86), crown: broken }), 0, -2),
    stand(column(random), -34, 34),
    stand(rock(random, 9, 9, STONE), 26, 30),
    stand(bush(random, '#5C9E4A'), 62, 20),
  ]);
}

export function mine(random: Random): Drawing {
  const adit: Drawing = (pen) => {
    pen.fill(upright(0, 0, 28, 30), DOORWAY);
    pen.rod('M-15 0V-30M15 0V-30M-20-31H20', lit(TIMBER), 4);
  };
  return scene([
    stand(rock(random, 30, 44), 38, -8),
    stand(rock(random, 48, 66), -4, -4),
    stand(adit, -6, 4),
    ...standAll(line([-54, 12, 34, 18, 52, 12]), () => rock(random, 10, 12)),
  ]);
}

const arcade: Elevation = (length) =>
  `M0 0V-132H${length - 26}v14h12v22h-8v20h14v30h8V0Z` +
  repeated(32, length - 24, 54, (x) => roundArch(x, 0, 36, 72)) +
  repeated(18, length - 36, 27, (x) => roundArch(x, -88, 16, 30));

export function brokenAqueduct(): Figure[] {
  const random = randomFor('aqueduct');
  const sandstone = '#EBCF9C';
  const cascade: Drawing = (pen) => {
    pen.solid(
      'M50-140Q4-140-4 0H24Q24-112 54-128Z',
      pen.gradient(-140, 0, ['#7CCBCB', FOAM]),
      '#3F8CA0',
      1.4,
    );
    pen.stroke('M40-132Q10-110 6-10M34-116Q18-80 16-10', SNOW, 2, [22, 10]);
    pen.fill(billow(random, 10, 0, 26, 10, 8), FOAM);
  };
  return [
    wall({ x: -270, y: -26 }, { x: -50, y: 14 }, arcade, sandstone, 14),
    wall({ x: 270, y: 66 }, { x: 40, y: 28 }, arcade, sandstone, 14),
    stand(cascade, -4, 44),
    ...standAll(line([-44, 46, -72, 60, 52, 76, -20, -20]), () => rock(random, 13, 14, sandstone)),
    ...standAll(line([-262, -10, -156, 8, 156, 60]), () => bush(random, '#5C9E4A'), 1.3),
  ];
}

export function sunkenTollhouse(): Figure[] {
  const random = randomFor('tollhouse');
  const [stone, roof] = ['#C4C2A4', '#8A5F4A'];
  const building = scene([
    stand(tower({ radius: 23, height: 122, stone, crown: spire(roof) }), -40, 14),
    stand(
      house({
        wall: stone,
        roof,
        walling: 'stone',
        length: 72,
        width: 46,
        height: 50,
        gable: 'right',
      }),
      16,
      26,
    ),
  ]);
  const sinking: Drawing = (pen) => {
    pen.stroke('M-84 12Q0 50 90 10M-60 36Q0 56 56 36', faded(FOAM, 0.6), 2.4, [40, 10]);
    pen.within('M-150-260H150V-10Q0 56-150-10Z', () => pen.turned(-0.16, building));
  };
  const tollBar: Drawing = (pen) => {
    pen.rod('M0 0V-24', lit(TIMBER), 5);
    pen.rod('M-8-14L44-58', SNOW, 4);
    pen.stroke('M-8-14L44-58', BANNER, 4, [6, 14]);
  };
  return [
    stand(sinking, 0, 0),
    stand(tollBar, 146, 34),
    ...standAll(line([-128, 26, -96, 56, 92, 52, 112, 44]), () => reeds(random), 1.2),
    ...standAll(line([-104, 4, 98, 6]), () => lilies(random)),
  ];
}
