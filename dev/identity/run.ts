import path from 'node:path';

import sharp from 'sharp';

import { GROUND } from './ground';
import { colouredMark, MARK_CENTRE, MARK_RADIUS, STENCIL_MARK } from './mark';

const ON_DARK = colouredMark(['#FDB05C', '#EE5F17']);
const ON_LIGHT = colouredMark(['#F97F2E', '#B3300F']);
const ON_EITHER = colouredMark(['#FB9440', '#CF4A0F']);

interface Output {
  file: string;
  size: number;
  mark: string;
  /** The diameter of the circle that holds the mark, as a share of the side. */
  share: number;
  ground?: string;
}

// Android keeps a circle of 61% of an adaptive icon, and browsers one of 80% of a maskable icon.
const OUTPUTS: Output[] = [
  { file: 'assets/icon.png', size: 1024, mark: ON_DARK, share: 0.82, ground: GROUND },
  { file: 'assets/adaptive-icon.png', size: 1024, mark: ON_DARK, share: 0.52 },
  { file: 'assets/adaptive-background.png', size: 512, mark: '', share: 0, ground: GROUND },
  { file: 'assets/monochrome-icon.png', size: 1024, mark: STENCIL_MARK, share: 0.52 },
  { file: 'assets/splash-light.png', size: 1024, mark: ON_LIGHT, share: 0.9 },
  { file: 'assets/splash-dark.png', size: 1024, mark: ON_DARK, share: 0.9 },
  { file: 'assets/favicon.png', size: 96, mark: ON_EITHER, share: 1 },
  { file: 'assets/logo.png', size: 384, mark: ON_EITHER, share: 1 },
  { file: 'public/icon-192.png', size: 192, mark: ON_DARK, share: 0.82, ground: GROUND },
  { file: 'public/icon-512.png', size: 512, mark: ON_DARK, share: 0.82, ground: GROUND },
  { file: 'public/icon-maskable.png', size: 512, mark: ON_DARK, share: 0.68, ground: GROUND },
];

function write({ file, size, mark, share, ground = '' }: Output) {
  const image = sharp(
    Buffer.from(`
      <svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="-512 -512 1024 1024">
        ${ground}<g transform="scale(${(share * 512) / MARK_RADIUS}) translate(0 ${-MARK_CENTRE})">${mark}</g>
      </svg>`),
  );
  // The App Store refuses an icon that has an alpha channel.
  if (ground) image.removeAlpha();
  return image
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(path.join(__dirname, '../..', file));
}

void Promise.all(OUTPUTS.map(write));
