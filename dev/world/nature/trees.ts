import range from 'lodash/range';

import { faded, lit, mix, shaded, SHADOW, SNOW } from '../drawing/colour';
import type { Drawing } from '../drawing/figure';
import { billow, ellipse, repeated } from '../drawing/shapes';
import { type Line, line, moved, oval } from '../maths/lines';
import type { Random } from '../maths/random';

const BARK = '#7A5236';

const inkFor = (leaf: string) => mix(leaf, '#1C1418', 0.72);

export function conifer(random: Random, needles: string, snowy = false): Drawing {
  const [height, reach] = [random.between(66, 80), random.between(19, 23)];
  const tiers = range(4).map((tier) => {
    const half = reach * (1 - tier * 0.2);
    const hem = -8 - tier * height * 0.19;
    const tip = hem - height * 0.36;
    const eastSlope = `M0 ${tip}Q${half * 0.4} ${hem - 10} ${half} ${hem}l${-half * 0.45}-1`;
    return {
      bough: `${eastSlope}L${half * 0.2} ${hem + 4}l${-half * 0.35}-3l${-half * 0.3} 2l${-half * 0.15}-3L${-half} ${hem}Q${-half * 0.4} ${hem - 10} 0 ${tip}Z`,
      sunlit: `M0 ${tip + 2}Q${-half * 0.35} ${hem - 9} ${2.5 - half} ${hem - 1.4}l${half * 0.45}-2.5l${half * 0.2} 2L1 ${hem - 4}Z`,
    };
  });
  const [ink, dark] = [inkFor(needles), shaded(needles, 0.2)];
  const light = snowy ? SNOW : mix(needles, '#C9E68A', 0.3);
  return (pen) => {
    pen.fill(ellipse(10, 0, 23, 7), SHADOW);
    pen.rod('M0 0V-9', BARK, 3, ink);
    for (const { bough, sunlit } of tiers) {
      pen.solid(bough, dark, ink, 1.5);
      pen.fill(sunlit, light);
    }
  };
}

/** Clumps of leaves of one size, from the farthest to the nearest, inked as one crown. */
export function foliage(random: Random, middles: Line, size: number, leaf: string): Drawing {
  const lobes = Math.round(6 + size / 8);
  const clumps = middles.map(({ x, y }) => ({
    whole: billow(random, x, y, size, size * 0.8, lobes),
    sunlit: billow(random, x - size * 0.14, y - size * 0.2, size * 0.8, size * 0.56, lobes),
    gleam: billow(random, x - size * 0.3, y - size * 0.38, size * 0.42, size * 0.24, lobes - 2),
  }));
  const [ink, dark, light] = [inkFor(leaf), mix(leaf, '#4A2430', 0.28), lit(leaf, 0.3)];
  return (pen) => {
    for (const { whole } of clumps) pen.stroke(whole, ink, 2.6 + size / 30);
    for (const { whole, sunlit, gleam } of clumps) {
      pen.fill(whole, dark);
      pen.fill(sunlit, leaf);
      pen.fill(gleam, light);
    }
  };
}

export function broadleaf(random: Random, leaf: string, bark = BARK): Drawing {
  const clumps = line([0, -50, 12, -39, -12, -38, 14, -27, -14, -26, 0, -31]).map((clump) =>
    moved(clump, random.spread(4), random.spread(4)),
  );
  const crown = foliage(random, clumps, 14, leaf);
  return (pen) => {
    pen.fill(ellipse(10, -1, 27, 8), SHADOW);
    pen.solid('M-5 1Q-2-6-3-24H3Q2-6 5 1Z', bark, inkFor(leaf), 1.4);
    crown(pen);
  };
}

export function appleTree(random: Random): Drawing {
  const tree = broadleaf(random, '#7DB248');
  const apples = oval(0, -36, 16, 13, 7).map(({ x, y }) =>
    ellipse(x + random.spread(4), y + random.spread(5), 2.8),
  );
  return (pen) => {
    tree(pen);
    for (const apple of apples) pen.solid(apple, '#E5402C', '#7A2018', 0.8);
  };
}

export function poplar(random: Random, leaf: string): Drawing {
  const tree = broadleaf(random, leaf);
  return (pen) => pen.transformed([0.56, 0, 0, 1.25, 0, 0], tree);
}

export function willow(random: Random, leaf: string): Drawing {
  const fringe = repeated(
    24,
    -31,
    -9,
    (x) => `Q${x + 2} ${random.between(-4, 4)} ${x - 1} ${random.between(-22, -12)}`,
  );
  const crown = `M-31-12C-34-44-18-58 0-57C20-58 33-42 31-12${fringe}Z`;
  const strands = repeated(
    -22,
    24,
    7.4,
    (x) => `M${x * 0.5} ${random.between(-50, -40)}Q${x} -38 ${x} -20`,
  );
  const ink = inkFor(leaf);
  return (pen) => {
    pen.fill(ellipse(9, 0, 32, 8), SHADOW);
    pen.rod('M0 0Q3-10-1-24', BARK, 5, ink);
    pen.solid(crown, pen.gradient(-57, -6, [lit(leaf, 0.4), leaf, shaded(leaf, 0.3)]), ink, 1.6);
    pen.stroke(strands, faded(ink, 0.4), 1.2);
  };
}

export function deadTree(random: Random, bark: string): Drawing {
  const lean = random.spread(6);
  const twigs = `M0-16l-12-10l-3-13m3 13l-9-2M${lean / 2}-25l12-9l2-12m-2 12l9-1M${lean}-36l-5-15`;
  return (pen) => {
    pen.fill(ellipse(8, 0, 15, 4), SHADOW);
    pen.rod(twigs, bark, 1.4, inkFor(bark));
    pen.solid(`M-5 1Q-1-12 ${lean - 1.5}-37h3Q2-12 5 1Z`, bark, inkFor(bark), 1.3);
  };
}
