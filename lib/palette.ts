/** Hues for things that bring no colour of their own. A white glyph reads on each. */
export const HUES = [
  '#C2372F',
  '#B87716',
  '#3C8F3A',
  '#0F8577',
  '#1F7DB8',
  '#5B6B91',
  '#7C4DCC',
  '#B3437F',
  '#C85A1B',
  '#7A6A3A',
] as const;

export const UNKNOWN_TIER_COLOUR = '#9E9E9E';

export function hueFor(sort: number): string {
  return HUES[Math.abs(sort) % HUES.length] ?? HUES[0];
}
