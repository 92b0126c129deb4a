import { readFile } from 'node:fs/promises';
import { posix, resolve } from 'node:path';

import escapeRegExp from 'lodash/escapeRegExp';
import once from 'lodash/once';
import sharp from 'sharp';

import { TILE_SIZE, type TileAddress } from '@/lib/geometry';

import { filesUnder, shortHash } from '../files';
import { inParallel } from '../parallel';
import { reasonOf, type Report } from '../problems';
import { decode } from './raster';
import {
  DENSE_TILE_SIZE,
  fingerprintOf,
  TILE_ENCODING,
  TRANSPARENT,
  type Drawing,
} from './tileSet';

export interface ReadyTile extends TileAddress {
  width: number;
  height: number;
  /** The file as it is, unless it must be padded to this side or converted. */
  drawing(side: number): Drawing;
}

/** The part of a pattern before its first variable name. */
export const folderOf = (pattern: string) =>
  pattern.slice(0, pattern.lastIndexOf('/', pattern.indexOf('{')) + 1);

function findFiles(root: string, pattern: string) {
  const folder = folderOf(pattern);
  const shape = new RegExp(`^${escapeRegExp(pattern).replace(/\\{([zxy])\\}/g, '(?<$1>\\d+)')}$`);
  return filesUnder(resolve(root, folder)).flatMap((name) => {
    const { z, x, y } = shape.exec(folder + name)?.groups ?? {};
    return z ? { file: folder + name, z: Number(z), x: Number(x), y: Number(y) } : [];
  });
}

async function inspect(path: string, address: TileAddress): Promise<ReadyTile> {
  const bytes = await readFile(path);
  const { width, height, format } = await sharp(bytes).metadata();
  const hash = shortHash(bytes);
  function drawing(side: number) {
    const padding = { right: side - width, bottom: side - height, background: TRANSPARENT };
    const isReady = width === side && height === side && /^(png|jpeg|webp)$/.test(format);
    const redraw = () => sharp(path).extend(padding).webp(TILE_ENCODING).toBuffer();
    return { fingerprint: hash + side, draw: isReady ? () => readFile(path) : redraw };
  }
  return { ...address, width, height, drawing };
}

export async function findReadyTiles(root: string, pattern: string, report: Report) {
  const files = findFiles(root, posix.normalize(pattern.replaceAll('\\', '/')));
  const tiles: ReadyTile[] = [];
  await inParallel(files, async ({ file, ...address }) => {
    try {
      tiles.push(await inspect(resolve(root, file), address));
    } catch (error) {
      report('error', { file }, `This cannot be read as a tile (${reasonOf(error)}).`);
    }
  });
  return tiles;
}

/** A tile made of the four that it covers, given in reading order. */
export function merge(quarters: (Drawing | undefined)[]): Drawing {
  async function draw() {
    const parts = [];
    for (const [at, quarter] of quarters.entries()) {
      if (!quarter) continue;
      const { data, ...raw } = await decode(sharp(await quarter.draw()).resize(TILE_SIZE));
      parts.push({ input: data, raw, left: (at % 2) * TILE_SIZE, top: (at >> 1) * TILE_SIZE });
    }
    const size = { width: DENSE_TILE_SIZE, height: DENSE_TILE_SIZE };
    const blank = sharp({ create: { ...size, channels: 4, background: TRANSPARENT } });
    return blank.composite(parts).webp(TILE_ENCODING).toBuffer();
  }
  return { fingerprint: fingerprintOf(quarters.map((one) => one?.fingerprint)), draw: once(draw) };
}
