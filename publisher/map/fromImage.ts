import { basename, join } from 'node:path';

import range from 'lodash/range';
import sharp from 'sharp';

import { TILE_SIZE, tilesOf, type MapExtent } from '@/lib/geometry';

import { hashFile, sha256 } from '../files';
import { reasonOf, Refusal } from '../problems';
import { temporaryFolder } from '../temporary';
import { crop, decode, halve, imageOf, stack, type Raster } from './raster';
import {
  DENSE_TILE_SIZE,
  extentOf,
  fingerprintOf,
  TILE_ENCODING,
  TRANSPARENT,
  type Tile,
  type TileSet,
} from './tileSet';

/** How many pixels are decoded at a time. A larger image is read in bands. */
const BAND_PIXELS = 8192 * 8192;

// sharp would otherwise remember a file by its path, and go on drawing the old one in a preview.
sharp.cache(false);

const open = (path: string) => sharp(path, { limitInputPixels: false, autoOrient: true });

const unreadable = (path: string) => (error: unknown) => {
  throw new Refusal(`The map ${basename(path)} cannot be read as an image (${reasonOf(error)}).`);
};

/** An interlaced image would be held whole in memory for each band, so a large one is copied first. */
async function readableInBands(path: string) {
  const { isProgressive, width, height } = await open(path).metadata();
  if (!isProgressive || width * height <= BAND_PIXELS) return path;
  const copy = join(temporaryFolder(), 'map.v');
  await open(path).toFile(copy);
  return copy;
}

/** The tiles of a raster that starts `top` pixels down its level. */
function cut(raster: Raster, z: number, side: number, top = 0): Tile[] {
  const prepare = (column: number, row: number) => {
    const part = crop(raster, { left: column * side, top: row * side, width: side, height: side });
    const [right, bottom] = [side - part.width, side - part.height];
    return {
      fingerprint: fingerprintOf(side, right, bottom, sha256(part.data)),
      draw() {
        const image = imageOf(part);
        if (right || bottom) image.extend({ right, bottom, background: TRANSPARENT });
        return image.webp(TILE_ENCODING).toBuffer();
      },
    };
  };
  return range(Math.ceil(raster.height / side)).flatMap((row) =>
    range(Math.ceil(raster.width / side)).map((x) => {
      return { z, x, y: top / side + row, prepare: () => prepare(x, row) };
    }),
  );
}

/**
 * `density` is pixels to a map pixel. At 1 the same pixels serve two levels, as 256-pixel tiles of
 * the last and 512-pixel tiles of the one before. Each further level is the one above it, halved.
 */
async function* pyramid(path: string, extent: MapExtent, density: 1 | 2) {
  const [width, height] = [extent.width * density, extent.height * density];
  const densest = density === 2 ? extent.maxZoom : extent.maxZoom - 1;
  const bandHeight = Math.ceil(BAND_PIXELS / width / DENSE_TILE_SIZE) * DENSE_TILE_SIZE;
  const file = await readableInBands(path).catch(unreadable(path));
  let halves: Raster[] = [];

  for (const top of range(0, height, bandHeight)) {
    const region = { left: 0, top, width, height: Math.min(bandHeight, height - top) };
    const image = open(file).resize(width, height, { fit: 'fill' }).extract(region);
    const band = await decode(image.toColourspace('srgb')).catch(unreadable(path));
    if (density === 1) yield cut(band, extent.maxZoom, TILE_SIZE, top);
    if (densest >= 0) yield cut(band, densest, DENSE_TILE_SIZE, top);
    halves.push(await halve(band));
  }
  for (let z = densest - 1; z >= 0 && halves[0]; z--) {
    const level = stack(halves[0], ...halves.slice(1));
    halves = [await halve(level)];
    yield cut(level, z, DENSE_TILE_SIZE);
  }
}

/** A map cut from one image. Given a smaller size than the image's, it keeps the extra detail. */
export async function fromImage(path: string, wanted: Partial<MapExtent>): Promise<TileSet> {
  const { autoOrient: image, format } = await open(path).metadata().catch(unreadable(path));
  const scale = wanted.width
    ? wanted.width / image.width
    : (wanted.height ?? image.height) / image.height;
  const extent = extentOf(
    wanted.width ?? Math.ceil(image.width * scale),
    wanted.height ?? Math.ceil(image.height * scale),
    wanted.maxZoom,
  );
  const density = format === 'svg' || scale < 1 ? 2 : 1;
  return {
    extent,
    path,
    fingerprint: async () => fingerprintOf(extent, await hashFile(path)),
    addresses: () => [...tilesOf(extent)],
    batches: () => pyramid(path, extent, density),
  };
}
