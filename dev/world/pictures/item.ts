import { icons } from '@iconify-json/game-icons';
import sharp from 'sharp';

import { mix } from '../drawing/colour';
import { TINTS } from './tints';

const SIDE = 320;

/** A game-icons.net glyph as an inventory piece: tinted, bevelled, and cut out with a dark edge. */
export function itemPicture(icon: string, tint: string) {
  const glyph = icons.icons[icon]?.body;
  if (!glyph) throw new Error(`There is no game icon named "${icon}".`);
  const colours = TINTS[tint];
  if (!colours) throw new Error(`There is no tint named "${tint}".`);
  const [light, middle, dark] = colours;
  const edge = mix(dark, '#1B1220', 0.62);

  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" viewBox="-28 -22 568 568">
      <defs>
        <g id="glyph">${glyph.replaceAll('fill="currentColor"', '')}</g>
        <linearGradient id="face" gradientUnits="userSpaceOnUse" x1="130" y1="30" x2="380" y2="500">
          <stop stop-color="${light}"/>
          <stop offset="0.5" stop-color="${middle}"/>
          <stop offset="1" stop-color="${mix(middle, dark, 0.8)}"/>
        </linearGradient>
      </defs>
      <g fill="${edge}" stroke="${edge}" stroke-width="30" stroke-linejoin="round">
        <use href="#glyph" x="3" y="14"/>
        <use href="#glyph"/>
      </g>
      <use href="#glyph" x="2" y="9" fill="${mix(dark, edge, 0.3)}"/>
      <use href="#glyph" x="-2" y="-3" fill="${mix(light, '#FFFFFF', 0.55)}"/>
      <use href="#glyph" y="1" fill="url(#face)"/>
    </svg>`;
  return sharp(Buffer.from(svg)).webp({ quality: 84, alphaQuality: 90, effort: 1 });
}
