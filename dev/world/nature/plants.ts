import { INK, lit, shaded, SHADOW } from '../drawing/colour';
import type { Drawing } from '../drawing/figure';
import { billow, ellipse, repeated } from '../drawing/shapes';
import type { Random } from '../maths/random';

const blades = (random: Random, height: number) =>
  repeated(-2, 3, 1, (blade) => {
    const rise = height * random.between(0.7, 1.1) * (1 - Math.abs(blade) * 0.18);
    return `M${blade * 2.6} 0q0 ${-rise * 0.6} ${blade * 2.4 + random.spread(1.5)} ${-rise}`;
  });

const dots = (random: Random, count: number, y: number, reach: number) =>
  repeated(0, count, 1, () => `M${random.spread(reach)} ${y + random.spread(reach * 0.42)}h0.1`);

export function tuft(random: Random, colour: string): Drawing {
  const grass = blades(random, 11);
  return (pen) => pen.stroke(grass, colour, 1.3);
}

export function flowers(random: Random, petal: string): Drawing {
  const heads = dots(random, 8, -9, 20);
  return (pen) => {
    pen.stroke(heads.replaceAll('h0.1', 'v7'), '#4F8040', 1.1);
    pen.stroke(heads, petal, 5);
    pen.stroke(heads, '#E9A92C', 1.6);
  };
}

export function bush(random: Random, leaf: string, berry = lit(leaf, 0.5)): Drawing {
  const body = billow(random, 0, -7, random.between(11, 16), 7.5, 7);
  const berries = dots(random, 6, -9, 9);
  return (pen) => {
    pen.fill(ellipse(5, 0, 16, 4), SHADOW);
    pen.solid(
      body,
      pen.gradient(-16, 2, [lit(leaf, 0.2), shaded(leaf, 0.2)]),
      shaded(leaf, 0.6),
      1.2,
    );
    pen.stroke(berries, berry, 2.8);
  };
}

export function reeds(random: Random): Drawing {
  const leaves = blades(random, 24);
  const heads = repeated(-6, 7, 6, (x) => `M${x} ${random.between(-33, -23)}v6`);
  return (pen) => {
    pen.stroke('M-15 2H13M-7 6H18', '#BFE0C680', 1.4);
    pen.stroke(leaves + heads.replaceAll('v6', 'V0'), '#3F5F35', 1.4);
    pen.stroke(heads, '#6E4326', 3.6);
  };
}

export function lilies(random: Random): Drawing {
  const pads = [-13, 0, 13].map((x) => `M${x} ${random.between(-12, 2)}l7-2a7.5 4.5 0 1 0 0 4Z`);
  const bloom = dots(random, 1, -7, 8);
  return (pen) => {
    for (const pad of pads) pen.solid(pad, '#8FC062', '#2F5A40', 1);
    pen.stroke(bloom, '#FBD3E0', 6);
  };
}

export const toadstools: Drawing = (pen) => {
  const toadstool = () => {
    pen.rod('M0 0V-7', '#F7EDD8', 2.4);
    pen.solid('M-8-7Q-7-16 0-16T8-7Z', '#D23F2C', INK, 1.2);
    pen.stroke('M-3-11h0.1M2-13h0.1M4-9h0.1', '#FFF6E4', 2.2);
  };
  toadstool();
  pen.at({ x: 11, y: 3 }, toadstool, 0.7);
};
