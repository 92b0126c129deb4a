// Guesses at how the map moved. Which of them to believe is not decided here.
import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { groupBy } from '@/lib/collections';
import type { Point } from '@/lib/geometry';

import { lineThrough, scaling, transform, type Mapping, type Transform } from '../map/transform';
import { gapBetween, perAxis, placeOf, roundingUnder, sortedAlong, type Placed } from './places';
import { movesUnder, type Kind, type Move } from './survey';

const GREATEST_RESCALE = 8;
const SAMPLE_SIZE = 48;
/** Nearly every guess is wrong, and this many markers are enough to show it. */
const GLIMPSE = 12;
const LINE_WIDTH = 4;
const FINALISTS = 6;
const MOST_GUESSES = 200_000;
/** How long the search goes on for rivals, once it has a guess that most markers bear out. */
const GUESSES_FOR_RIVALS = 3000;

const isLikely = ({ x, y }: Transform) =>
  [x, y].every(({ scale }) => scale >= 1 / GREATEST_RESCALE && scale <= GREATEST_RESCALE);

/** An even and an uneven rescale from the top left, if the same markers still lie furthest out. */
export function byExtent(kinds: Kind[]): Transform[] {
  const extentOf = (markers: Placed[]) =>
    perAxis((axis) =>
      markers.reduce((most, one) => Math.max(most, Math.abs(placeOf(one)[axis])), 0),
    );
  const before = extentOf(kinds.flatMap(({ records }) => records));
  const now = extentOf(kinds.flatMap(({ rows }) => rows));
  const ratio = (to: number, from: number) => (to && from ? to / from : 1);
  return [
    scaling(ratio(now.x + now.y, before.x + before.y)),
    scaling(ratio(now.x, before.x), ratio(now.y, before.y)),
  ];
}

function median(values: number[]) {
  const sorted = Float64Array.from(values.filter(Number.isFinite)).sort();
  return sorted[sorted.length >> 1];
}

/**
 * Any movement keeps markers in order, so each kind pairs by rank if few came or went. The line
 * is Theil and Sen's median of slopes, which goes through most pairs whatever the others do.
 */
export const byRank = (kinds: Kind[]): Transform =>
  perAxis((axis) => {
    const ranked = kinds.flatMap(({ rows, records }) => {
      const now = sortedAlong(axis, rows);
      const step = (rows.length - 1) / Math.max(1, records.length - 1);
      return sortedAlong(axis, records).map((from, rank): Mapping => [
        from,
        now[Math.round(rank * step)] ?? NaN,
      ]);
    });
    ranked.sort(([a], [b]) => a - b);
    const half = Math.ceil(ranked.length / 2);
    const slopes = ranked.map((one, at) => lineThrough(one, ranked[at + half] ?? one).scale);
    const scale = median(slopes) || 1;
    return { scale, offset: median(ranked.map(([from, to]) => to - from * scale)) ?? 0 };
  });

/** The movement that comes closest to all these moves, by least squares. */
const refined = (guess: Transform, moves: Move[]): Transform =>
  perAxis((axis) => {
    const [from, to] = [
      meanBy(moves, (one) => one.from[axis]),
      meanBy(moves, (one) => one.to[axis]),
    ];
    const spread = sumBy(moves, (one) => (one.from[axis] - from) ** 2);
    const slope = sumBy(moves, (one) => (one.from[axis] - from) * (one.to[axis] - to)) / spread;
    const scale = spread > 1 ? slope : guess[axis].scale;
    return { scale, offset: to - from * scale };
  });

/** So many of the records, from all across the map, each as a kind with that one record. */
function sampleOf(kinds: Kind[], size: number) {
  const all = kinds.flatMap((kind) => kind.records.map((record) => ({ kind, record })));
  return sortBy(all, ({ record }) => placeOf(record).x)
    .filter((_, index) => (index * size) % all.length < size)
    .map(({ kind, record }) => ({ ...kind, records: [record], at: placeOf(record) }));
}

type Sample = ReturnType<typeof sampleOf>;

/** Each even scaling and shift that carries two records on to rows of their kinds. */
function* fromTwoAnchors(sample: Sample): Generator<Transform> {
  // The rarest kinds leave the fewest guesses, and markers far apart give the most exact.
  const anchors = sortBy(sample, ({ rows }) => rows.length).slice(0, SAMPLE_SIZE / 2);
  const pairs = anchors.flatMap((a, index) =>
    anchors.slice(index + 1).map((b) => ({ a, b, length: gapBetween(a.at, b.at) })),
  );
  for (const { a, b, length } of sortBy(pairs, (pair) => -pair.length)) {
    const [dx, dy] = [(b.at.x - a.at.x) / length, (b.at.y - a.at.y) / length];
    // The map has not turned, so the two rows lie on one line of the same direction.
    const lineOf = ({ x, y }: Point) => Math.round((x * dy - y * dx) / LINE_WIDTH);
    const lines = groupBy(b.rows.map(placeOf), lineOf);
    for (const start of a.rows.map(placeOf)) {
      for (const end of lines.get(lineOf(start)) ?? []) {
        const scale = ((end.x - start.x) * dx + (end.y - start.y) * dy) / length;
        yield perAxis((axis) => ({ scale, offset: start[axis] - a.at[axis] * scale }));
      }
    }
  }
}

/** Each even scaling from the top left that carries a record on to a row of its kind. */
function* fromOneAnchor(sample: Sample): Generator<Transform> {
  for (const { at, rows } of sortBy(sample, (one) => -Math.hypot(one.at.x, one.at.y))) {
    for (const to of rows.map(placeOf)) {
      const scale = (to.x * at.x + to.y * at.y) / (at.x ** 2 + at.y ** 2);
      const by = scaling(scale);
      if (gapBetween(transform(by, at), to) <= roundingUnder(by)) yield by;
    }
  }
}

/** The few guesses that most of a sample bear out, however many markers came and went. */
function bestOf(
  guessesFrom: (sample: Sample) => Iterable<Transform>,
  anchors: number,
  kinds: Kind[],
) {
  const sample = sampleOf(kinds, SAMPLE_SIZE);
  const glimpse = sampleOf(sample, GLIMPSE);
  const found = new Map<string, { by: Transform; count: number }>();
  let guesses = MOST_GUESSES;

  for (const guess of guessesFrom(sample)) {
    if (guesses-- === 0) break;
    const glimpsed = isLikely(guess) ? movesUnder(guess, glimpse) : [];
    const key = glimpsed.length > anchors && JSON.stringify(glimpsed);
    if (!key || found.has(key)) continue;
    const moves = movesUnder(guess, sample);
    const by = anchors > 1 ? refined(guess, moves) : guess;
    const count = new Set(moves.map(({ to }) => to)).size;
    if (isLikely(by)) found.set(key, { by, count });
    if (count * 2 > sample.length) guesses = Math.min(guesses, GUESSES_FOR_RIVALS);
  }
  return sortBy([...found.values()], ({ count }) => -count)
    .slice(0, FINALISTS)
    .map(({ by }) => by);
}

export const searchScales = (kinds: Kind[]) => bestOf(fromOneAnchor, 1, kinds);

export function searchCrops(kinds: Kind[]) {
  function* guessesFrom(sample: Sample) {
    yield byRank(kinds);
    yield* fromTwoAnchors(sample);
  }
  return bestOf(guessesFrom, 2, kinds);
}
