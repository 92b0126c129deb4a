import {
  BANNER,
  DOORWAY,
  faded,
  INK,
  lit,
  shaded,
  SHADOW,
  SNOW,
  STONE,
  TIMBER,
} from '../drawing/colour';
import { type Drawing, scene, stand } from '../drawing/figure';
import { ellipse, repeated, upright } from '../drawing/shapes';
import { TURN } from '../maths/numbers';
import { flame } from './fire';
import { spire, tower } from './tower';

const CANVAS = '#F6EBD2';

const millTower = tower({
  radius: 22,
  height: 60,
  taper: 0.66,
  stone: CANVAS,
  crown: spire('#B9573A', 1.6),
});

const millSail: Drawing = (pen) => {
  pen.solid('M13 0H54V14H13Z', CANVAS, INK, 1.3);
  pen.stroke(`M13 7H54${repeated(21, 54, 8, (x) => `M${x} 0v14`)}`, TIMBER, 1);
  pen.rod('M0 0H56', TIMBER, 1.4);
};

export const windmill: Drawing = (pen) => {
  millTower(pen);
  pen.at({ x: -5, y: -58 }, () => {
    for (const quarter of [0, 1, 2, 3]) pen.turned(0.5 + (quarter * TURN) / 4, millSail);
  });
};

export const haystack: Drawing = (pen) => {
  pen.fill(ellipse(6, 1, 16, 5), SHADOW);
  pen.rounded('M-13 0Q-13-20 0-25Q13-20 13 0Q0 6-13 0Z', '#F2CF5E', 'M4 8Q8-10 0-25');
  pen.stroke('M0-25v-5M-7-4v-6M-2-10v-7M5-2v-6', faded(INK, 0.6), 1.1);
};

export const well: Drawing = (pen) => {
  pen.rounded('M-10-8V0Q0 8 10 0V-8', STONE, 'M3 9V-9');
  pen.solid(ellipse(0, -8, 10, 4), '#3F8CA0', INK, 1.3);
  pen.stroke('M-9-8V-22M9-8V-22');
  pen.solid('M-13-20l4-9h18l4 9Z', TIMBER, INK, 1.3);
};

export const stall =
  (awning: string): Drawing =>
  (pen) => {
    pen.fill(ellipse(6, 1, 20, 5), SHADOW);
    pen.stroke('M-13 0V-20M13 0V-20');
    pen.solid(upright(0, 0, 26, 8), TIMBER, INK, 1.2);
    pen.solid('M-17-16l4-12h26l4 12Z', CANVAS, INK, 1.3);
    pen.fill('M-16-17l3-10h5l-2 10ZM-3-17v-10h6v10ZM16-17l-3-10h-5l2 10Z', awning);
  };

export const logPile: Drawing = (pen) => {
  pen.fill(ellipse(14, -2, 30, 8), SHADOW);
  for (const [x, y] of [
    [-10, -7],
    [-5, -13],
    [0, -4],
    [0, -20],
    [10, -1],
    [5, -11],
  ] as const) {
    pen.rod(`M${x} ${y}l26-12`, TIMBER, 8);
    pen.solid(ellipse(x, y, 5), '#F0D29A', INK, 1.2);
  }
};

export const stake: Drawing = (pen) => {
  pen.solid('M-4.5 0V-25L0-34L4.5-25V0Z', TIMBER, INK, 1.3);
  pen.fill('M1-1V-30L4-25V-1Z', shaded(TIMBER));
  pen.fill('M-3.5-25L0-32L3.5-25Z', SNOW);
};

const tent =
  (cloth: string): Drawing =>
  (pen) => {
    pen.fill(ellipse(14, -2, 32, 8), SHADOW);
    pen.solid('M-8-30L18-38L34-8L8 3Z', shaded(cloth, 0.22));
    pen.solid('M-25-4L-8-30L8 3Z', lit(cloth, 0.2));
    pen.fill('M-14-2L-8-20L-3 1Z', DOORWAY);
  };

export const camp = scene([
  stand(tent(CANVAS), -26, -8),
  stand(tent(BANNER), 34, 4, 0.85),
  stand((pen) => pen.rod('M-8 3L8-1M-8-1L8 3', TIMBER, 2), -10, 22),
  stand(flame, -10, 23, 0.32),
]);
