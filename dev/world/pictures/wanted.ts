import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import uniqBy from 'lodash/uniqBy';
import Papa from 'papaparse';

import type { Point } from '@/lib/geometry';
import { filesUnder } from '@/publisher/files';

/** A picture's name says how to draw it: `<icon>--<tint>.webp` or `spot--<marker id>.webp`. */
export type WantedPicture = { file: string } & ({ icon: string; tint: string } | { spot: Point });

const PICTURE_NAME = /([a-z\d][a-z\d-]*?)--([a-z\d-]+)\.webp/g;

/** Every picture that a source's tables and notes name. */
export function wantedPictures(source: string): WantedPicture[] {
  const files = filesUnder(source);
  const read = (paths: RegExp) =>
    files
      .filter((file) => paths.test(file))
      .map((file) => readFileSync(join(source, file), 'utf8'));

  const markers = read(/^markers.*\.csv$/).flatMap(
    (text) => Papa.parse<Point & { id: string }>(text, { header: true, dynamicTyping: true }).data,
  );
  const names = read(/\.(csv|json|md)$/).flatMap((text) => [...text.matchAll(PICTURE_NAME)]);

  return uniqBy(names, 0).map(([file, subject = '', detail = '']) => {
    if (subject !== 'spot') return { file, icon: subject, tint: detail };
    const marker = markers.find(({ id }) => id === detail);
    if (!marker) throw new Error(`${file} shows no marker: none has the id "${detail}".`);
    return { file, spot: { x: marker.x, y: marker.y } };
  });
}
