import { readFile } from 'node:fs/promises';

import { contentSchema, type Content } from '@/lib/schema';

import { fromImage } from './map/fromImage';
import { parchment } from './map/parchment';
import type { TileSet } from './map/tileSet';
import type { Problem } from './problems';
import { packBundle } from './site/bundle';

export interface SourceOptions {
  map?: string;
  pictures?: string;
}

export interface CheckedSource {
  problems: Problem[];
  content: Content;
  bundle: Uint8Array;
  map: TileSet;
  version?: string;
}

export async function check(path: string, options: SourceOptions = {}): Promise<CheckedSource> {
  const content = contentSchema.parse(JSON.parse(await readFile(path, 'utf8')));
  const map = options.map ? await fromImage(options.map, {}) : parchment(content.markers, {});
  return { problems: [], content, bundle: packBundle(content), map };
}
