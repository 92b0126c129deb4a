import memoize from 'lodash/memoize';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { groupBy } from '@/lib/collections';
import { fold } from '@/lib/search';

import type { Locked, Traits } from './lock';

export type KeyOf = (traits: Traits) => string;

export interface Group {
  rows: Traits[];
  records: Locked[];
}

/** Why a row's id would be a guess, and the records that it could be. */
export interface Doubt {
  cause: 'rivals' | 'changes' | 'map';
  records: Locked[];
}

export const exactly: KeyOf = ({ name, within, details, cells, at }) =>
  [name, within, details, cells, at?.x, at?.y].join('\n');

export const isLive = ({ gone }: Locked) => !gone;

export const liveOrGone = () => true;

export const isEven = ({ rows, records }: Group) => rows.length === records.length;

export const isOneToOne = (group: Group) => isEven(group) && group.rows.length === 1;

/** The rows and records that share each key. */
export function split({ rows, records }: Group, keyOf: KeyOf): Group[] {
  if (rows.length === 0 || records.length === 0) return [];
  const recordsWith = groupBy(records, keyOf);
  return [...groupBy(rows, keyOf)].flatMap(([key, alike]) => {
    const known = recordsWith.get(key);
    return known ? { rows: alike, records: known } : [];
  });
}

/** Today's rows and the lock's records, as they are paired. `typed` ones have their ids already. */
export function createPairing(open: Group, typed: Group[]) {
  const pairs = new Map<Traits, Locked>();
  const doubts = new Map<Traits, Doubt>();
  const taken = new Set<Locked>();
  const folded = memoize(fold);

  /** What is not paired yet of a group. */
  const leftOf = ({ rows, records }: Group): Group => ({
    rows: rows.filter((row) => !pairs.has(row)),
    records: records.filter((record) => !taken.has(record)),
  });

  /** Pairs them one for one, in the order given, for as long as both last. */
  function inOrder({ rows, records }: Group) {
    rows.forEach((row, index) => {
      const record = records[index];
      if (!record) return;
      pairs.set(row, record);
      taken.add(record);
    });
  }

  function doubt({ rows, records }: Group, cause: Doubt['cause']) {
    for (const row of rows) if (!doubts.has(row)) doubts.set(row, { cause, records });
  }

  return {
    pairs,
    doubts,
    inOrder,
    doubt,

    free: (only: (record: Locked) => boolean = isLive) =>
      leftOf({ rows: open.rows, records: open.records.filter(only) }),

    /** Pairs rows that only their lesser cells tell apart. Where those agree, any order is right. */
    asTwins(all: Group) {
      const twins = leftOf(all);
      if (isOneToOne(twins)) return inOrder(twins);
      for (const { rows, records } of split(twins, ({ rest = '' }) => rest)) {
        inOrder({ rows, records: sortBy(records, ({ id }) => id.length) });
      }
      const left = leftOf(twins);
      const differ = (some: Traits[]) => uniqBy(some, 'rest').length > 1;
      const isOneNew = left.records[0] && left.rows.length > left.records.length;
      if (differ(left.records) || (isOneNew && differ(left.rows))) doubt(left, 'rivals');
      inOrder(left);
    },

    /** The key that rows share when they agree in these traits. */
    same:
      (...traits: ('name' | 'within' | 'details' | 'rest')[]): KeyOf =>
      (row) =>
        traits.map((trait) => (trait === 'name' ? folded(row.name) : row[trait])).join('\n'),

    /** Tells whether a record shares its key with one row and no other record, paired or not. */
    aloneBy(keyOf: KeyOf, among: (record: Locked) => boolean = isLive) {
      const loners = once(() => {
        const all = [open, ...typed];
        const rows = all.flatMap((group) => group.rows);
        const records = all.flatMap((group) => group.records).filter(among);
        const alone = split({ rows, records }, keyOf).filter(isOneToOne);
        return new Set(alone.flatMap((group) => group.records));
      });
      return (record: Locked) => loners().has(record);
    },
  };
}

export type Pairing = ReturnType<typeof createPairing>;
