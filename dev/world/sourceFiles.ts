import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import once from 'lodash/once';
import Papa from 'papaparse';

import type { Point } from '@/lib/geometry';
import { filesUnder } from '@/publisher/files';

export const SOURCE = 'dev/world/source';

/** The text of each of the source's files whose path matches. */
export function sourceTexts(paths: RegExp): string[] {
  return filesUnder(SOURCE)
    .filter((file) => paths.test(file))
    .map((file) => readFileSync(join(SOURCE, file), 'utf8'));
}

const markers = once(() =>
  sourceTexts(/^markers\/.*\.csv$/).flatMap(
    (text) => Papa.parse<Point & { id: string }>(text, { header: true, dynamicTyping: true }).data,
  ),
);

export function markerPoint(id: string): Point {
  const marker = markers().find((row) => row.id === id);
  if (!marker) throw new Error(`The sample world has no marker "${id}" to draw.`);
  return { x: marker.x, y: marker.y };
}
