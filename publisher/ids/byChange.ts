// A changed row takes a record's id only if neither has a rival: another changed row or record that
// fits it too. Among markers, one that would have moved far further is no rival.
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import uniq from 'lodash/uniq';

import { groupBy } from '@/lib/collections';

import type { Locked, Traits } from './lock';
import { finderOf } from './nearest';
import { exactly, liveOrGone, type Doubt, type Group, type KeyOf, type Pairing } from './pairing';
import { gapOf, placeOf } from './places';

/** A reading is believed when any other needs more than this many times as much change. */
export const CLEAR_MARGIN = 3;

const MOST_FOUND = 3;

/** One way in which a row may differ from its record. */
export interface Change {
  /** What stays the same. */
  keyOf: KeyOf;
  /** The records that it can happen to. Without this, those that were not removed. */
  only?(record: Locked): unknown;
  fits?(row: Traits, record: Locked): unknown;
  /** How far a marker may move with it. Without this, anywhere. */
  reach?: number;
}

function findersOf<One extends Traits>(all: One[], keyOf: KeyOf) {
  const groups = once(() => groupBy(all, keyOf));
  const finderFor = memoize((key: string) => finderOf(groups().get(key) ?? []));
  return (one: Traits) => finderFor(keyOf(one));
}

/** Finds the nearest few records that a row can have been, and rows that a record can have become. */
function searchOf({ rows, records }: Group, changes: Change[]) {
  const ways = changes.map(
    ({ keyOf, only = ({ gone }) => !gone, fits = () => true, reach = Infinity }) => ({
      only,
      fits,
      reach,
      rowsLike: findersOf(rows, keyOf),
      recordsLike: findersOf(records.filter(only), keyOf),
    }),
  );
  const nearestTo = <One extends Traits>(one: Traits, found: One[][]) =>
    uniq(found.flat()).sort((a, b) => gapOf(one, a) - gapOf(one, b));
  return {
    recordsFor: (row: Traits) =>
      nearestTo(
        row,
        ways.map(({ recordsLike, reach, fits }) =>
          recordsLike(row)(placeOf(row), reach, MOST_FOUND, (record) => fits(row, record)),
        ),
      ),
    rowsFor: (record: Locked, count: number) =>
      nearestTo(
        record,
        ways
          .filter(({ only }) => only(record))
          .map(({ rowsLike, reach, fits }) =>
            rowsLike(record)(placeOf(record), reach, count, (row) => fits(row, record)),
          ),
      ),
  };
}

/** Twins change as one, and are no rivals of each other: the first stands for them all. */
function pilesOf<One extends Traits & { gone?: boolean }>(all: One[]) {
  const piles = groupBy(all, (one) => `${exactly(one)} ${one.gone}`);
  return new Map(Array.from(piles.values(), (twins) => [twins[0] as One, twins]));
}

/** Puts in doubt each unpaired row that one of these changes could have made of a free record. */
export function doubtByChange(pairing: Pairing, changes: Change[], cause: Doubt['cause']) {
  const free = pairing.free(liveOrGone);
  if (free.records.length === 0) return;
  const { recordsFor } = searchOf(free, changes);
  for (const row of free.rows) {
    const records = pairing.doubts.has(row) ? [] : recordsFor(row);
    if (records.length > 0) pairing.doubt({ rows: [row], records }, cause);
  }
}

/** Pairs the rows that these equally likely changes explain. Gaps up to `blur` count as equal. */
export function pairByChange(pairing: Pairing, changes: Change[], blur = 0) {
  const free = pairing.free(liveOrGone);
  if (free.records.length === 0 || free.rows.every((row) => pairing.doubts.has(row))) return;
  const [rowPiles, recordPiles] = [pilesOf(free.rows), pilesOf(free.records)];
  const firsts = { rows: [...rowPiles.keys()], records: [...recordPiles.keys()] };
  const { recordsFor, rowsFor } = searchOf(firsts, changes);
  const looksOf = pairing.same('name', 'within', 'details');

  const suitorsOf = memoize((record: Locked, count: number) =>
    rowsFor(record, count + MOST_FOUND).flatMap((row) => rowPiles.get(row) ?? []),
  );

  const likeliest = [...rowPiles].flatMap(([row, rows]) => {
    const [record, ...others] = pairing.doubts.has(row) ? [] : recordsFor(row);
    const records = record && recordPiles.get(record);
    if (!records) return [];
    // A change that is no move cannot be weighed against one, so any move is its rival.
    const isMove = looksOf(row) === looksOf(record);
    const margin = isMove ? Math.max(blur, gapOf(row, record) * CLEAR_MARGIN) : Infinity;
    const contenders = {
      rows: suitorsOf(record, records.length).filter((one) => gapOf(one, record) <= margin),
      records: others.filter((one) => gapOf(row, one) <= margin),
    };
    return { twins: { rows, records }, contenders };
  });
  // A rival that finds a clear partner of its own in the first round is none in the second.
  for (let round = 0; round < 2; round++) {
    const clear = likeliest.filter(({ twins, contenders }) => {
      const left = pairing.leftOf(contenders);
      return left.records.length === 0 && left.rows.length <= twins.records.length;
    });
    for (const { twins } of clear) pairing.asTwins(twins);
  }
  doubtByChange(pairing, changes, 'rivals');
}

/** A description that is added or dropped says nothing against its row. Another one does. */
export const isRedescribed = (row: Traits, record: Traits) =>
  Boolean(row.details && record.details) && row.details !== record.details;
