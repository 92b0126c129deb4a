import { mkdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { unlessUnchanged } from '@/dev/scripts/unlessUnchanged';
import { inParallel } from '@/publisher/parallel';
import { publish } from '@/publisher/publish';
import { showProgress } from '@/publisher/terminal/progress';

import { Pen } from './drawing/pen';
import { WORLD_SIZE } from './maths/field';
import { itemPicture } from './pictures/item';
import { spotPictures } from './pictures/spot';
import { picturesNamedIn, type WantedPicture } from './pictures/wanted';
import { SOURCE, sourceTexts } from './sourceFiles';

const inWorld = (path: string) => join('dev/world', path);

const MAP = join(SOURCE, 'map.jpg');
const PICTURES = join(SOURCE, 'pictures');
const SITE = '.cache/sample-world';

const MAP_INPUTS = [
  'maths',
  'geography',
  'drawing',
  'ground',
  'nature',
  'buildings',
  'places',
  'sea',
  'layers.ts',
  'build.ts',
  'source/markers',
];

async function drawMap() {
  console.log('Surveying the sample world');
  // Importing the layers works out the terrain, which a build that is skipped should not pay for.
  const { LAYERS } = await import('./layers');
  const pen = new Pen(WORLD_SIZE, WORLD_SIZE);
  Object.entries(LAYERS).forEach(([name, paint], index, { length }) => {
    console.log(`Drawing ${name} (${index + 1}/${length})`);
    paint(pen);
  });
  await sharp(pen.canvas.data(), { raw: { width: WORLD_SIZE, height: WORLD_SIZE, channels: 4 } })
    .removeAlpha()
    .jpeg({ quality: 96, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toFile(MAP);
}

async function drawPictures(pictures: WantedPicture[]) {
  console.log(`Drawing ${pictures.length} pictures`);
  rmSync(PICTURES, { recursive: true, force: true });
  mkdirSync(PICTURES);
  const spotPicture = await spotPictures(MAP);
  const draw = (picture: WantedPicture) =>
    'spot' in picture ? spotPicture(picture.spot) : itemPicture(picture.icon, picture.tint);
  await inParallel(pictures, async (picture) => {
    await draw(picture).toFile(join(PICTURES, picture.file));
  });
}

async function publishSite() {
  console.log('Publishing the sample world');
  // A site keeps its earlier releases, and those would be shipped with the web build.
  rmSync(SITE, { recursive: true, force: true });
  const onProgress = showProgress();
  await publish(SOURCE, SITE, { onProgress }).finally(onProgress.stop);
}

/** Draws and publishes whatever of the sample world has changed, and gives the site's folder. */
export async function buildSampleWorld(): Promise<string> {
  const pictures = picturesNamedIn(sourceTexts(/\.(csv|md)$/));
  await unlessUnchanged({ output: MAP, inputs: MAP_INPUTS.map(inWorld) }, drawMap);
  await unlessUnchanged(
    { output: PICTURES, inputs: [MAP, inWorld('pictures')], settings: pictures },
    () => drawPictures(pictures),
  );
  await unlessUnchanged({ output: SITE, inputs: [SOURCE, 'publisher', 'lib'] }, publishSite);
  return SITE;
}
