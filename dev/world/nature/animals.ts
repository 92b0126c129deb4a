import { INK, SHADOW, SNOW } from '../drawing/colour';
import type { Drawing } from '../drawing/figure';
import { billow, ellipse } from '../drawing/shapes';
import type { Random } from '../maths/random';

export function sheep(random: Random): Drawing {
  const fleece = billow(random, 0, -10, 10, 6, 8);
  const head = ellipse(random.pick([-11, 11]), random.pick([-13, -5]), 3.8, 3.2);
  return (pen) => {
    pen.fill(ellipse(3, 0, 13, 3), SHADOW);
    pen.stroke('M-5 0v-5M5 0v-5', INK, 2);
    pen.solid(fleece, '#FCF8EC', INK, 1.1);
    pen.fill(head, INK);
  };
}

export const stag: Drawing = (pen) => {
  pen.fill(ellipse(3, 0, 16, 3), SHADOW);
  pen.stroke(
    'M-10 0l1-12M-6 0l-1-12M6 0v-12M10 0l-2-12M12-31l-4-9m2 5l-5-1M14-31l3-9m-2 5l5-1',
    INK,
    1.5,
  );
  pen.solid('M-12-19Q-2-21 7-20L11-31H15L21-27L15-25L11-12Q0-9-10-11Z', '#B97843', INK, 1.2);
  pen.stroke('M-12-18v3', SNOW, 2.6);
};

export const wolf: Drawing = (pen) => {
  pen.fill(ellipse(3, 0, 17, 3), SHADOW);
  pen.stroke('M-11 0l2-9M-6 0l-1-9M5 0v-9M9 0l-1-9', INK, 1.8);
  pen.solid(
    'M-21-6Q-18-16-9-16H4L7-22L5-26L10-25L18-30L15-20L10-8Q0-6-11-10Q-15-5-21-6Z',
    '#8D93A0',
    INK,
    1.2,
  );
};

export const heron: Drawing = (pen) => {
  pen.stroke('M-1 0v-13M2-13l3 6l-5 1', INK, 1.1);
  pen.rod('M4-18q6-3 2-8t2-7', SNOW, 2);
  pen.solid('M-12-11Q-5-24 6-19Q6-11-12-11Z', '#DCE5EC', INK, 1.1);
  pen.stroke('M10-33l8 2', '#E9A92C', 1.8);
};

export const gulls: Drawing = (pen) => {
  const wings = 'q9-9 16 1q7-10 16-4';
  pen.stroke(`M-50 0${wings}M0-26${wings}M14 18${wings}`, SNOW, 3);
};
