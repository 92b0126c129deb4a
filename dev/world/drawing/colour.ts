import { colord } from 'colord';

import { lerp } from '../maths/numbers';

export const INK = '#3A2A22';
export const SHADOW = '#23284538';
export const FOAM = '#F2FBF6';
export const SNOW = '#FBFDFF';
export const STONE = '#DDD3BF';
export const TIMBER = '#A9784A';
export const PLASTER = '#F8ECD0';
export const THATCH = '#D9B057';
export const TILE = '#CF5A3A';
export const SLATE = '#66728C';
export const LAMPLIGHT = '#FFD772';
export const DOORWAY = '#43302C';
export const BANNER = '#D8442A';

export function mix(from: string, to: string, share: number): string {
  const [a, b] = [colord(from).rgba, colord(to).rgba];
  return colord({
    r: lerp(a.r, b.r, share),
    g: lerp(a.g, b.g, share),
    b: lerp(a.b, b.b, share),
  }).toHex();
}

export function faded(colour: string, alpha: number): string {
  return colord(colour).alpha(alpha).toRgbString();
}

// The sun is warm and stands to the upper left, so shade is cool and falls to the right.

export function lit(colour: string, share = 0.3): string {
  return mix(colour, '#FFF6C2', share);
}

export function shaded(colour: string, share = 0.3): string {
  return mix(colour, '#262448', share);
}
