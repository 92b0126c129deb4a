// A changed row takes a record's id only if neither has a rival: another changed row or record that
// fits it too. Among markers, one that would have moved far further is no rival.
import castArray from 'lodash/castArray';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { groupBy, groupByEach } from '@/lib/collections';

import type { Locked, Traits } from './lock';
import { finderOf } from './nearest';
import { exactly, isLive, liveOrGone, type Doubt, type Group, type Pairing } from './pairing';
import { gapOf, placeOf } from './places';

/** A reading is believed when any other needs more than this many times as much change. */
export const CLEAR_MARGIN = 3;

/** A question offers this many records. */
export const MOST_OFFERED = 4;

/** Spreading a pile over more places than this would take too long to follow. */
const MOST_SPREAD = 50;

/** One way in which a row may differ from its record. */
export interface Change {
  /** What stays the same, or several things of which one does. */
  keyOf(one: Traits): string | string[];
  /** The records that it can happen to. Without this, those that were not removed. */
  only?(record: Locked): unknown;
  fits?(row: Traits, record: Locked): unknown;
  /** How far a marker may move with it. Without this, anywhere. */
  reach?: number;
}

/** Finds those that share a key with a row or record, within a change's reach of it. */
function likesAmong<One extends Traits>(all: One[], { keyOf, reach = Infinity }: Change) {
  const keysOf = (one: Traits) => castArray(keyOf(one));
  const groups = once(() => groupByEach(all, keysOf));
  const finderFor = memoize((key: string) => finderOf(groups().get(key) ?? []));
  return (one: Traits, count: number, fits: (other: One) => unknown) =>
    keysOf(one).flatMap((key) => finderFor(key)(placeOf(one), reach, count, fits));
}

/** Finds the records that a row can have been, and the rows that a record can be, nearest first. */
function searchOf({ rows, records }: Group, changes: Change[]) {
  const searches = changes.map((change) => {
    const { only = isLive, fits = () => true } = change;
    const rowsLike = likesAmong(rows, change);
    const recordsLike = likesAmong(records.filter(only), change);
    return {
      recordsFor: (row: Traits) => recordsLike(row, MOST_OFFERED, (record) => fits(row, record)),
      rowsFor: (record: Locked, count: number) =>
        only(record) ? rowsLike(record, count, (row) => fits(row, record)) : [],
    };
  });
  const nearestTo = <One extends Traits>(
    one: Traits,
    find: (search: (typeof searches)[0]) => One[],
  ) => uniq(searches.flatMap(find)).sort((a, b) => gapOf(one, a) - gapOf(one, b));
  return {
    recordsFor: (row: Traits) => nearestTo(row, ({ recordsFor }) => recordsFor(row)),
    rowsFor: (record: Locked, count: number) =>
      nearestTo(record, ({ rowsFor }) => rowsFor(record, count)),
  };
}

/** Twins change as one, and are no rivals of each other: the first stands for them all. */
function pilesOf<One extends Traits & { gone?: boolean }>(all: One[]) {
  const piles = groupBy(all, (one) => `${exactly(one)} ${one.rest} ${one.gone}`);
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

function pairUnrivalled(pairing: Pairing, changes: Change[], blur: number) {
  const free = pairing.free(liveOrGone);
  if (free.records.length === 0 || free.rows.every((row) => pairing.doubts.has(row))) return;
  const [rowPiles, recordPiles] = [pilesOf(free.rows), pilesOf(free.records)];
  const firsts = { rows: [...rowPiles.keys()], records: [...recordPiles.keys()] };
  const { recordsFor, rowsFor } = searchOf(firsts, changes);
  const claimsOn = memoize(rowsFor);
  const looksOf = pairing.same('name', 'within', 'details');

  for (const [row, rows] of rowPiles) {
    const offered = pairing.doubts.has(row) ? [] : recordsFor(row);
    const [record, rival] = offered;
    if (!record) continue;
    // A change that is no move cannot be weighed against one, so any move is its rival.
    const isMove = !record.gone && looksOf(row) === looksOf(record);
    const margin = isMove ? Math.max(blur, gapOf(row, record) * CLEAR_MARGIN) : Infinity;
    const hasRival = rival && gapOf(row, rival) <= margin;

    // A pile that is spread out has a record for each of its rows.
    const records = recordPiles.get(record) ?? [];
    const most = Math.min(records.length, MOST_SPREAD);
    const claims = claimsOn(record, most + 1).filter((one) => gapOf(one, record) <= margin);
    const wanted = sumBy(claims, (one) => rowPiles.get(one)?.length ?? 0);
    const isContested = claims.length > most || wanted > records.length;

    // With a rival at both ends, two markers may have traded places.
    if (hasRival && isContested) pairing.doubt({ rows, records: offered }, 'rivals');
    if (!hasRival && !isContested) pairing.asTwins({ rows, records });
  }
}

/** Pairs the rows that these equally likely changes explain. Gaps up to `blur` count as equal. */
export function pairByChange(pairing: Pairing, changes: Change[], blur = 0) {
  const paired = pairing.pairs.size;
  pairUnrivalled(pairing, changes, blur);
  // A rival that has found a clear partner of its own is one no longer.
  if (pairing.pairs.size > paired) pairUnrivalled(pairing, changes, blur);
  doubtByChange(pairing, changes, 'rivals');
}

/** A cell that is filled or emptied says nothing against its row. One that is replaced does. */
export const isReplaced = (now?: string, before?: string) =>
  Boolean(now && before) && now !== before;

export const nothingReplaced = (row: Traits, record: Traits) =>
  !isReplaced(row.details, record.details) && !isReplaced(row.rest, record.rest);
