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
import { gapBetween, longestNudge, placeOf } from './byPlace';
import type { Frame, Traits } from './lock';

const SAMPLE_SIZE = 64;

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

/** The transform that best carries the lock's markers on to today's. */
export function findDrift(rows: Traits[], records: Traits[], before: Frame, now: Frame): Transform {
  const recordsNamed = groupBy(records, ({ name }) => name);
  const known = rows
    .filter(({ name }) => recordsNamed.has(name))
    .sort((a, b) => placeOf(a).x - placeOf(b).x || placeOf(a).y - placeOf(b).y);
  const spread = known.filter((_, index) => index % Math.ceil(known.length / SAMPLE_SIZE) === 0);
  const sample = uniqBy(spread, ({ at }) => JSON.stringify(at));
  const reach = longestNudge(now);

  /** How far each sampled row is from the nearest namesake, once those have been moved. */
  const gapsUnder = (by: Transform) =>
    sample.map((row) =>
      (recordsNamed.get(row.name) ?? []).reduce((least, record) => {
        const gap = gapBetween(placeOf(row), transform(by, placeOf(record)));
        return gap < least ? gap : least;
      }, reach),
    );

  const unmoved = gapsUnder(IDENTITY).filter((gap) => gap === 0);
  if (unmoved.length * 2 > sample.length) return IDENTITY;

  const believable = fitted(rows, recordsNamed)
    .filter(({ by }) => by.x.scale > 0 && by.y.scale > 0)
    .filter(
      ({ by, witnesses }) => gapsUnder(by).filter((gap) => gap < reach / 10).length >= witnesses,
    );
  const candidates = [IDENTITY, ...declared(before, now), ...believable.map(({ by }) => by)];
  return minBy(candidates, (by) => sumBy(gapsUnder(by), Math.log1p)) ?? IDENTITY;
}
