import sumBy from 'lodash/sumBy';
import sharp, { type Channels, type Region, type Sharp } from 'sharp';

/** Decoded pixels, a byte a channel. */
export interface Raster {
  data: Buffer;
  width: number;
  height: number;
  channels: Channels;
}

export async function decode(image: Sharp): Promise<Raster> {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height, channels: info.channels };
}

export const imageOf = ({ data, ...raw }: Raster) => sharp(data, { raw, limitInputPixels: false });

/** An odd side is first made even: any scale but exactly a half would slide the map under its pins. */
export async function halve(raster: Raster): Promise<Raster> {
  const [right, bottom] = [raster.width % 2, raster.height % 2];
  const even =
    right || bottom
      ? await decode(imageOf(raster).extend({ right, bottom, extendWith: 'copy' }))
      : raster;
  return decode(imageOf(even).resize(even.width / 2, even.height / 2));
}

/** The part of the region that the raster covers. */
export function crop(raster: Raster, region: Region): Raster {
  const { channels } = raster;
  const width = Math.min(region.width, raster.width - region.left);
  const height = Math.min(region.height, raster.height - region.top);
  const data = Buffer.allocUnsafe(width * height * channels);
  for (let row = 0; row < height; row++) {
    const start = ((region.top + row) * raster.width + region.left) * channels;
    raster.data.copy(data, row * width * channels, start, start + width * channels);
  }
  return { data, width, height, channels };
}

/** Rasters of one width, top to bottom. */
export function stack(top: Raster, ...below: Raster[]): Raster {
  if (below.length === 0) return top;
  const all = [top, ...below];
  return { ...top, data: Buffer.concat(all.map(({ data }) => data)), height: sumBy(all, 'height') };
}
