import { faded, lit } from '../drawing/colour';
import type { Drawing } from '../drawing/figure';
import { billow } from '../drawing/shapes';
import type { Random } from '../maths/random';

const TONGUES =
  'M0 0C-20 0-22-18-14-30Q-13-22-8-21C-12-36-2-44 2-56C6-44 14-40 12-26Q17-28 17-34C24-18 20 0 0 0Z';

export const flame: Drawing = (pen) => {
  pen.glow({ x: 0, y: -20 }, 110, '#FFC04A', 0.75);
  pen.solid(TONGUES, '#F2611D', '#8F2A10', 1.4);
  pen.at({ x: 0, y: -1 }, () => pen.fill(TONGUES, '#FFB52E'), 0.68);
  pen.at({ x: 0, y: -2 }, () => pen.fill(TONGUES, '#FFF3B8'), 0.36);
};

/** Puffs that swell and thin as the west wind takes them. */
export function smoke(random: Random, colour: string): Drawing {
  const puffs = [5, 4, 3, 2, 1, 0].map((age) => {
    const [x, y, size] = [age ** 1.8 * 3.6, -8 - age * 14 + age ** 2 * 0.8, 7 + age * 3];
    return {
      body: billow(random, x, y, size * 1.2, size * 0.85, 8),
      gleam: billow(random, x - size * 0.25, y - size * 0.25, size * 0.8, size * 0.5, 7),
      strength: 0.95 - age * 0.13,
    };
  });
  return (pen) => {
    for (const { body, gleam, strength } of puffs) {
      pen.fill(body, faded(colour, strength));
      pen.fill(gleam, faded(lit(colour, 0.4), strength * 0.7));
    }
  };
}
