// When the map is rescaled, cropped or recalibrated, every marker moves at once. This finds that
// common movement, so that each marker can be looked for where it has gone.
import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { groupBy } from '@/lib/collections';
import type { Point } from '@/lib/geometry';

import {
  along,
  IDENTITY,
  lineThrough,
  scaling,
  transform,
  type Line,
  type Mapping,
  type Transform,
} from '../map/transform';
import { anchored } from './anchors';
import type { Frame, Traits } from './lock';
import { findersOf, gapBetween, longestNudge, placeOf, SAME_SPOT } from './places';

const SAMPLE_SIZE = 64;

/** Nearly every guess is wrong, and this many markers are enough to show it. */
const GLIMPSE = 10;
const MOST_GUESSES = 300_000;

const ascending = (values: number[]) => Float64Array.from(values).sort();

function median(values: number[]) {
  const sorted = ascending(values.filter(Number.isFinite));
  return sorted[sorted.length >> 1] ?? NaN;
}

const perAxis = (lineOf: (axis: keyof Point) => Line) => ({ x: lineOf('x'), y: lineOf('y') });

/** A line through most of the mappings, whatever the rest do: Theil and Sen's median of slopes. */
function fitLine(mappings: Mapping[]): Line {
  const sorted = [...mappings].sort((a, b) => a[0] - b[0]);
  const half = Math.ceil(sorted.length / 2);
  const scale = median(sorted.map((one, at) => lineThrough(one, sorted[at + half] ?? one).scale));
  return { scale, offset: median(sorted.map(([from, to]) => to - from * scale)) };
}

/** What the positions alone suggest. Rescaling keeps namesakes in order, so they pair by rank. */
function fitted(rows: Traits[], recordsNamed: Map<string, Traits[]>) {
  const groups = [...groupBy(rows, ({ name }) => name)].flatMap(([name, now]) => {
    const before = recordsNamed.get(name);
    return before ? { before, now } : [];
  });
  const values = (markers: Traits[], axis: keyof Point) =>
    ascending(markers.map((marker) => placeOf(marker)[axis]));

  const byRank = (axis: keyof Point) =>
    groups.map(({ before, now }) => {
      const step = (before.length - 1) / Math.max(1, now.length - 1);
      const old = values(before, axis);
      return Array.from(values(now, axis), (to, at): Mapping => [
        old[Math.round(at * step)] ?? NaN,
        to,
      ]);
    });
  const ranks = { x: byRank('x'), y: byRank('y') };
  // Added and removed namesakes shift the ranks between, but seldom the outermost.
  const ends = (group: Mapping[]) => group.filter((_, at) => at === 0 || at === group.length - 1);
  const ratios = [...ranks.x, ...ranks.y].flatMap(ends).map(([from, to]) => to / from);

  // Any two points fit a line, so it takes a third to believe one.
  return [
    { by: scaling(median(ratios)), witnesses: 2 },
    { by: perAxis((axis) => fitLine(ranks[axis].flat())), witnesses: 3 },
    { by: perAxis((axis) => fitLine(ranks[axis].flatMap(ends))), witnesses: 3 },
  ];
}

/** What the map's size and the reference points suggest. */
function declared(before: Frame, now: Frame): Transform[] {
  const recalibrated = perAxis((axis) => {
    const at = (value: number): Mapping => [
      along(before.projection[axis], value),
      along(now.projection[axis], value),
    ];
    return lineThrough(at(0), at(1));
  });
  return [recalibrated, scaling(now.width / before.width, now.height / before.height)];
}

/** A few of the rows, from all across the map. */
function sampleOf(rows: Traits[]) {
  const spread = [...rows]
    .sort((a, b) => placeOf(a).x - placeOf(b).x || placeOf(a).y - placeOf(b).y)
    .filter((_, index) => index % Math.ceil(rows.length / SAMPLE_SIZE) === 0);
  return uniqBy(spread, ({ at }) => JSON.stringify(at));
}

/** The transform that best carries the lock's markers on to today's. */
export function findDrift(rows: Traits[], records: Traits[], before: Frame, now: Frame): Transform {
  const recordsNamed = groupBy(records, ({ name }) => name);
  const names = new Set(rows.map(({ name }) => name));
  const sample = sampleOf(records.filter(({ name }) => names.has(name)));
  const glimpse = sample.filter((_, index) => index % Math.ceil(sample.length / GLIMPSE) === 0);
  const rowsNear = findersOf(rows);
  const reach = longestNudge(now);

  /** How far a record is from the nearest namesake once it has been moved, up to a limit. */
  function gapUnder(by: Transform, record: Traits, limit: number) {
    const place = transform(by, placeOf(record));
    return rowsNear(record.name)(place, limit).reduce(
      (least, row) => Math.min(least, gapBetween(place, placeOf(row))),
      limit,
    );
  }
  const hitsUnder = (by: Transform, among = sample, limit = SAME_SPOT * Math.max(1, by.x.scale)) =>
    among.filter((record) => gapUnder(by, record, limit) < limit).length;
  const isProven = (by: Transform) => hitsUnder(by) * 2 > sample.length;
  const bestOf = (...candidates: Transform[]) =>
    minBy(candidates, (by) => sumBy(sample, (one) => Math.log1p(gapUnder(by, one, reach)))) ??
    IDENTITY;

  // What the source declares comes first: an even row of markers also fits when slid along itself.
  let best = bestOf(IDENTITY, ...declared(before, now));
  if (isProven(best)) return best;

  for (const { by, witnesses } of fitted(rows, recordsNamed)) {
    const isUpright = by.x.scale > 0 && by.y.scale > 0;
    if (isUpright && hitsUnder(by, sample, reach / 10) >= witnesses) best = bestOf(best, by);
  }
  let guesses = 0;
  for (const by of anchored(rows, sample)) {
    if (++guesses > MOST_GUESSES) break;
    if (hitsUnder(by, glimpse) >= 3) best = bestOf(best, by);
    if (best === by && isProven(by)) break;
  }
  return best;
}
