/** Hues for things that bring no colour of their own. A white glyph reads on each. */
export const NAMED_HUES = {
  Red: '#C2372F',
  Gold: '#B87716',
  Green: '#3C8F3A',
  Teal: '#0F8577',
  Blue: '#1F7DB8',
  Slate: '#5B6B91',
  Violet: '#7C4DCC',
  Plum: '#B3437F',
  Orange: '#C85A1B',
  Olive: '#7A6A3A',
};

export const HUES = Object.values(NAMED_HUES);

export const UNKNOWN_TIER_COLOUR = '#9E9E9E';

export function hueFor(sort: number): string {
  return HUES[Math.abs(sort) % HUES.length] ?? NAMED_HUES.Red;
}
