import { flame, smoke } from '../buildings/fire';
import { house } from '../buildings/house';
import { broken, flue, tower } from '../buildings/tower';
import { crumbling, wall } from '../buildings/wall';
import { INK } from '../drawing/colour';
import { type Drawing, type Figure, stand } from '../drawing/figure';
import { ellipse } from '../drawing/shapes';
import { oval } from '../maths/lines';
import { randomFor } from '../maths/random';
import { rock } from '../nature/rocks';

const BRICK = '#B8705A';
const RUST = '#C27A3E';

export function chimney(height: number): Drawing {
  const stack = tower({ radius: 17, height, taper: 0.58, stone: BRICK, crown: flue });
  const plume = smoke(randomFor(`chimney ${height}`), '#CFC6C4');
  return (pen) => {
    stack(pen);
    pen.glow({ x: -2, y: 0 }, 44, '#FF8A2B', 0.7);
    pen.at({ x: 0, y: -height }, plume);
  };
}

const cogwheel: Drawing = (pen) => {
  for (const tooth of oval(0, -30, 35, 37, 10)) pen.rod([{ x: 0, y: -30 }, tooth], RUST, 5);
  pen.solid(ellipse(0, -30, 30, 32) + ellipse(0, -30, 21, 23), RUST);
  pen.solid(ellipse(0, -30, 7), INK);
};

export function oldFoundry(): Figure[] {
  const random = randomFor('foundry');
  const works = { wall: BRICK, roof: '#5C7F7A', walling: 'stone' } as const;
  return [
    stand(chimney(170), -52, -52),
    stand(chimney(132), 62, -60),
    stand(house({ ...works, length: 120, width: 58, height: 50 }), 0, -10),
    stand(tower({ radius: 36, height: 64, taper: 0.6, stone: BRICK, crown: flue }), -104, 14),
    stand((pen) => pen.at({ x: 0, y: -62 }, flame, 0.7), -104, 15),
    stand(tower({ radius: 18, height: 52, stone: BRICK, crown: broken }), 140, -6),
    wall({ x: 60, y: 50 }, { x: 136, y: 8 }, crumbling(random, 12, 50), BRICK),
    stand(cogwheel, -34, 74),
    stand(rock(random, 24, 22, '#54484F'), 110, 70),
  ];
}
