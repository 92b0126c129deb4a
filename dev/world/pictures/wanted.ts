import uniqBy from 'lodash/uniqBy';

import type { Point } from '@/lib/geometry';

import { markerPoint } from '../sourceFiles';

/** A picture's name says how to draw it: `<icon>--<tint>.webp` or `spot--<marker id>.webp`. */
export type WantedPicture = { file: string } & ({ icon: string; tint: string } | { spot: Point });

const PICTURE_NAME = /([a-z\d][a-z\d-]*?)--([a-z\d-]+)\.webp/g;

export function picturesNamedIn(texts: string[]): WantedPicture[] {
  const names = texts.flatMap((text) => [...text.matchAll(PICTURE_NAME)]);
  return uniqBy(names, 0).map(([file, subject = '', detail = '']) =>
    subject === 'spot'
      ? { file, spot: markerPoint(detail) }
      : { file, icon: subject, tint: detail },
  );
}
