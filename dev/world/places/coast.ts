import { paintPlanks } from '../buildings/crossings';
import { house } from '../buildings/house';
import { type Crown, spire, tower } from '../buildings/tower';
import { BANNER, DOORWAY, faded, INK, SHADOW, SNOW, TIMBER } from '../drawing/colour';
import { type Drawing, type Figure, stand, standAll } from '../drawing/figure';
import type { Pen } from '../drawing/pen';
import { ellipse, repeated, upright } from '../drawing/shapes';
import { along, line, moved } from '../maths/lines';
import { randomFor } from '../maths/random';
import { rock } from '../nature/rocks';
import { hull, rowingBoat } from '../sea/boats';

/** Each has a boat tied up at its far end. */
const JETTIES = [
  line([3200, 6950, 3170, 7110]),
  line([3370, 6900, 3420, 7070]),
  line([3740, 4190, 3790, 4040]),
  line([1770, 4470, 2050, 4446]),
];

export function paintJetties(pen: Pen) {
  for (const jetty of JETTIES) {
    paintPlanks(pen, along(jetty, 0), along(jetty, 1));
    pen.at(moved(along(jetty, 0.92), 44, 4), rowingBoat);
  }
}

const lantern: Crown = (pen, radius, stone) => {
  pen.solid(ellipse(0, 0, radius * 1.5, radius * 0.55), '#55505E');
  pen.solid(
    repeated(-10, 11, 10, (x) => upright(x, 0, 10, 30)),
    '#CDE9F0',
  );
  pen.at({ x: 0, y: -32 }, () => spire(BANNER, 1.5)(pen, radius, stone));
};

export function wrackLight(): Figure[] {
  return [
    stand(
      tower({ radius: 32, height: 176, taper: 0.58, stone: SNOW, bands: BANNER, crown: lantern }),
      0,
      0,
    ),
    stand(house({ wall: SNOW, roof: BANNER, walling: 'stone' }), 56, 20),
  ];
}

export function marigoldWreck(): Figure[] {
  const random = randomFor('wreck');
  const carcass: Drawing = (pen) => {
    pen.rod('M-16-26V-116M-42-92L12-100M30-28V-58l26-14', TIMBER, 2);
    pen.solid(
      'M-40-91L10-98Q18-76 10-58l-8-14l-7 20l-9-18l-8 10l-5-12l-9 14Q-32-76-40-91Z',
      '#F3C152',
      INK,
      1.2,
    );
    pen.stroke('M-16-114Q-44-70-62-44', faded(INK, 0.7), 0.8);
    hull(pen);
    pen.fill('M-14-27l6 10l-5 6l12 8l22-2l4-10l8-4l-3-11Z', DOORWAY);
    pen.rod(
      repeated(-4, 26, 9, (x) => `M${x}-36q-4 16 2 31`),
      TIMBER,
      1.4,
    );
  };
  const wreck: Drawing = (pen) => {
    pen.fill(ellipse(10, 0, 76, 13), SHADOW);
    pen.within('M-120-160H120V-4Q0 12-120-4Z', () => pen.turned(-0.24, carcass));
  };
  return [
    stand(wreck, 0, 0, 1.7),
    ...standAll(line([-96, 14, 70, 12, 104, 2, -56, 26]), () =>
      rock(random, 17, random.between(14, 32)),
    ),
  ];
}
