import { createHash } from 'node:crypto';

import { createNoise2D } from 'simplex-noise';

import type { Field } from './field';

const WORLD_SEED = 'tarnhallow';

export interface Random {
  next(): number;
  between(low: number, high: number): number;
  /** A number within `reach` of zero. */
  spread(reach: number): number;
  chance(odds: number): boolean;
  pick<Item>(items: readonly [Item, ...Item[]]): Item;
}

/** Each purpose has a stream of its own, so that adding a tree never moves a mountain. */
export function randomFor(purpose: string): Random {
  let state = createHash('sha256').update(`${WORLD_SEED}/${purpose}`).digest().readUInt32LE();
  const next = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  return {
    next,
    between: (low, high) => low + next() * (high - low),
    spread: (reach) => (next() * 2 - 1) * reach,
    chance: (odds) => next() < odds,
    pick: (items) => items[Math.floor(next() * items.length)] ?? items[0],
  };
}

/** Fractal noise, roughly from -1 to 1, whose largest features are `wavelength` across. */
export function noiseFor(purpose: string, wavelength: number, octaves = 1): Field {
  const noise = createNoise2D(randomFor(purpose).next);
  return (x, y) => {
    let sum = 0;
    for (let octave = 0, scale = 1; octave < octaves; octave++, scale *= 2) {
      sum += noise((x * scale) / wavelength + octave * 17, (y * scale) / wavelength) / scale;
    }
    return sum;
  };
}
