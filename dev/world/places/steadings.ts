import { house } from '../buildings/house';
import { haystack, logPile } from '../buildings/props';
import { spire, tower } from '../buildings/tower';
import { PLASTER, SLATE, STONE, THATCH, TILE } from '../drawing/colour';
import { type Drawing, scene, stand, standAll } from '../drawing/figure';
import { line, oval } from '../maths/lines';
import type { Random } from '../maths/random';
import { sheep } from '../nature/animals';
import { bush } from '../nature/plants';
import { rock } from '../nature/rocks';
import { appleTree } from '../nature/trees';

export function farmstead(random: Random): Drawing {
  const home = house({ wall: PLASTER, roof: random.pick([THATCH, TILE]), walling: 'timbered' });
  const barn = house({ wall: '#C9744A', roof: THATCH, walling: 'logs', gable: 'right' });
  return scene([
    stand(home, -26, 8),
    stand(barn, 34, -10),
    ...standAll(line([24, 32, 54, 24]), () => haystack),
  ]);
}

export function hall(): Drawing {
  const style = { wall: PLASTER, roof: TILE, walling: 'timbered' } as const;
  return scene([
    stand(house({ ...style, length: 90, width: 42, height: 34 }), 0, 0),
    stand(house({ ...style, gable: 'right', length: 26 }), 32, 14),
  ]);
}

export function chapel(random: Random): Drawing {
  return scene([
    stand(tower({ radius: 13, height: 66, crown: spire(SLATE, 3) }), 26, -14),
    stand(house({ wall: STONE, roof: SLATE, walling: 'stone', length: 50, height: 26 }), 0, 0),
    ...standAll(line([-52, 10, -36, 26, 30, 24, 50, 12]), () => rock(random, 5, 14, STONE)),
  ]);
}

export function cottage(random: Random): Drawing {
  return scene([
    stand(house({ wall: STONE, roof: THATCH, walling: 'stone', gable: 'right' }), 0, 0, 1.15),
    ...standAll(line([-46, 10, -24, 24, 44, 14]), () => bush(random, '#5C9E4A')),
  ]);
}

export function cabin(): Drawing {
  return scene([
    stand(house({ wall: '#D2A066', roof: '#A3482F', walling: 'logs' }), 0, 0, 1.15),
    stand(logPile, 36, 24, 0.7),
  ]);
}

export function sheepfold(random: Random): Drawing {
  return scene([
    ...standAll(oval(0, 0, 62, 38, 26).slice(3), () => rock(random, 9, 14)),
    ...standAll(line([-26, 2, 4, -10, 18, 14]), () => sheep(random)),
  ]);
}

export function orchard(random: Random): Drawing {
  const rows = [-1, 0, 1].flatMap((row) =>
    [-1, 0, 1].map((column) => ({ x: (column - row) * 42, y: (column + row) * 24 })),
  );
  return scene(standAll(rows, () => appleTree(random), 0.72));
}
