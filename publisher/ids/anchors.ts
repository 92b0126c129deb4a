import sortBy from 'lodash/sortBy';

import { groupBy } from '@/lib/collections';
import type { Point } from '@/lib/geometry';

import type { Transform } from '../map/transform';
import type { Traits } from './lock';
import { gapBetween, placeOf, SAME_SPOT } from './places';

const MOST_ANCHORS = 24;
const GREATEST_RESCALE = 8;

/** Each even scaling and shift that carries two points on to one of the places given for each. */
function* carrying(a: Point, b: Point, placesOfA: Point[], placesOfB: Point[]) {
  const length = gapBetween(a, b);
  if (length <= SAME_SPOT) return;
  const [dx, dy] = [(b.x - a.x) / length, (b.y - a.y) / length];
  // The map has not turned, so the two places lie on one line of the same direction.
  const lineOf = ({ x, y }: Point) => Math.round((x * dy - y * dx) / (2 * SAME_SPOT));
  const lines = groupBy(placesOfB, lineOf);
  for (const from of placesOfA) {
    for (const to of lines.get(lineOf(from)) ?? []) {
      const scale = ((to.x - from.x) * dx + (to.y - from.y) * dy) / length;
      if (scale < 1 / GREATEST_RESCALE || scale > GREATEST_RESCALE) continue;
      yield {
        x: { scale, offset: from.x - a.x * scale },
        y: { scale, offset: from.y - a.y * scale },
      };
    }
  }
}

/**
 * Guesses at a drift that need only two markers to have stayed, however many came and went. The
 * rarest names leave the fewest guesses, and markers far apart give the most exact.
 */
export function* anchored(rows: Traits[], records: Traits[]): Generator<Transform> {
  const rowsNamed = groupBy(rows, ({ name }) => name);
  const namesakes = ({ name }: Traits) => rowsNamed.get(name) ?? [];
  const rarest = sortBy(records, (record) => namesakes(record).length).slice(0, MOST_ANCHORS);
  const pairs = rarest.flatMap((a, index) => rarest.slice(index + 1).map((b) => ({ a, b })));
  for (const { a, b } of sortBy(pairs, (pair) => -gapBetween(placeOf(pair.a), placeOf(pair.b)))) {
    yield* carrying(placeOf(a), placeOf(b), namesakes(a).map(placeOf), namesakes(b).map(placeOf));
  }
}
