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

export const goose: Drawing = (pen) => {
  pen.stroke('M-1 0v-5M3 0v-5M9-21l5 1', '#E98A2C', 2);
  pen.solid('M-11-13Q-2-11 4-13V-21Q7-26 10-21L9-9Q0 2-11-13Z', SNOW, INK, 1.1);
};

export const mammoth: Drawing = (pen) => {
  pen.fill(ellipse(5, 0, 34, 6), SHADOW);
  pen.solid(
    'M-26 0Q-32-34-6-40Q4-48 12-43Q28-50 30-28Q30-12 36-8Q26-4 23-22L15-18V0H5V-12H-14V0Z',
    pen.gradient(-46, 0, ['#AE7748', '#6E4630']),
  );
  pen.stroke('M12-38Q4-32 12-25M22-34h0.1M-18-24v6M-9-28v7M-1-23v6', INK, 1.4);
  pen.rod('M23-23Q36-14 42-28', SNOW, 2);
};
