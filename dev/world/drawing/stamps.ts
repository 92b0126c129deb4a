import times from 'lodash/times';

import type { Random } from '../maths/random';
import type { Drawing } from './figure';
import { Pen } from './pen';

const VARIANTS = 5;
/** A stamp is cut larger than it is used, so that it stays crisp at any size and position. */
const DETAIL = 1.6;
const BELOW_FOOT = 10;

/**
 * Draws a few variants of a small thing once, and stamps one of them each time. Thousands of
 * trees cost far less as bitmaps than as paths.
 */
export function stamps(random: Random, side: number, variant: () => Drawing): Drawing {
  const cut = () => {
    const pen = new Pen(side * DETAIL, side * DETAIL);
    pen.at({ x: (side / 2) * DETAIL, y: (side - BELOW_FOOT) * DETAIL }, variant(), DETAIL);
    return pen.canvas;
  };
  const images = [cut(), ...times(VARIANTS - 1, cut)] as const;
  return (pen) => pen.image(random.pick(images), -side / 2, BELOW_FOOT - side, 1 / DETAIL);
}
