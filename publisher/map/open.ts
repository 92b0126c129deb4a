import { resolve } from 'node:path';

import type { Point } from '@/lib/geometry';

import { Refusal, type Report } from '../problems';
import type { Layout } from '../source/layout';
import type { Settings } from '../source/settings';
import { fromFolder } from './fromFolder';
import { fromImage } from './fromImage';
import { parchment } from './parchment';
import type { TileSet } from './tileSet';

interface MapSources {
  /** An image named on the command line, which replaces the source's own map. */
  override?: string;
  layout: Layout;
  settings: Settings;
  points: Point[];
}

/** A map that cannot be used is reported, and parchment stands in while the rest is checked. */
export async function openMap(sources: MapSources, report: Report): Promise<TileSet> {
  const { override, layout, settings, points } = sources;
  const { image = layout.mapImage, tiles, ...size } = settings.map ?? {};
  try {
    if (override) return await fromImage(override, size);
    if (tiles) return await fromFolder(layout.root, tiles, size, report);
    return image ? await fromImage(resolve(layout.root, image), size) : parchment(points, size);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    report('error', { file: override ?? tiles ?? image ?? layout.settings ?? '' }, error.message);
    return parchment(points, {});
  }
}
