import clamp from 'lodash/clamp';
import sharp from 'sharp';

import type { Point } from '@/lib/geometry';

import { WORLD_SIZE } from '../maths/field';

const WIDTH = 1080;
const HEIGHT = 540;
/** Buildings rise from their spot, so it sits below the middle. */
const SPOT_HEIGHT = 0.63;

const VIGNETTE = `
  <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <radialGradient id="dusk" r="0.72">
      <stop offset="0.5" stop-color="#1E1426" stop-opacity="0"/>
      <stop offset="1" stop-color="#1E1426" stop-opacity="0.5"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#dusk)"/>
  </svg>`;

/** Reads the map once, and then cuts a vignette round any spot on it. */
export async function spotPictures(mapFile: string) {
  const { data, info } = await sharp(mapFile).raw().toBuffer({ resolveWithObject: true });
  return ({ x, y }: Point) =>
    sharp(data, { raw: info })
      .extract({
        left: clamp(Math.round(x - WIDTH / 2), 0, WORLD_SIZE - WIDTH),
        top: clamp(Math.round(y - HEIGHT * SPOT_HEIGHT), 0, WORLD_SIZE - HEIGHT),
        width: WIDTH,
        height: HEIGHT,
      })
      .composite([{ input: Buffer.from(VIGNETTE) }])
      .webp({ quality: 84, effort: 1 });
}
