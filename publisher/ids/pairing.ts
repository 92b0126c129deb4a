import memoize from 'lodash/memoize';

import { groupBy } from '@/lib/collections';
import { fold } from '@/lib/search';

import type { Locked, Traits } from './lock';

export type KeyOf = (traits: Traits) => string;

export const exactly: KeyOf = ({ name, within, details, cells, at }) =>
  [name, within, details, cells, at?.x, at?.y].join('\n');

/** Pairs today's rows with the lock's records, in passes that go from certain to likely. */
export function createPairing(rows: Traits[], records: Locked[]) {
  const pairs = new Map<Traits, Locked>();
  const [freeRows, freeRecords] = [new Set(rows), new Set(records)];
  const folded = memoize(fold);

  /** Does nothing if either is taken. */
  function pair(row: Traits | undefined, record: Locked | undefined) {
    if (!row || !record || !freeRows.has(row) || !freeRecords.has(record)) return;
    pairs.set(row, record);
    freeRows.delete(row);
    freeRecords.delete(record);
  }

  function sharing(keyOf: KeyOf, someRows: Iterable<Traits>, someRecords: Iterable<Locked>) {
    if (freeRows.size === 0 || freeRecords.size === 0) return [];
    const recordsWith = groupBy(someRecords, keyOf);
    return [...groupBy(someRows, keyOf)].flatMap(([key, alike]) => {
      const known = recordsWith.get(key);
      return known ? { rows: alike, records: known } : [];
    });
  }

  /** The unpaired rows and records, in groups that share a key. */
  const groups = (keyOf: KeyOf) => sharing(keyOf, freeRows, freeRecords);

  function pairLoners(among: ReturnType<typeof groups>) {
    for (const group of among) {
      if (group.rows.length + group.records.length === 2) pair(group.rows[0], group.records[0]);
    }
  }

  return {
    pairs,
    pair,
    groups,

    /** The key that rows share when they agree in these traits. */
    same:
      (...traits: ('name' | 'within' | 'details')[]): KeyOf =>
      (row) =>
        traits.map((trait) => (trait === 'name' ? folded(row.name) : row[trait])).join('\n'),

    /** For a key that leaves nothing to tell its rows apart by. */
    inOrder(keyOf: KeyOf) {
      for (const group of groups(keyOf)) {
        group.rows.forEach((row, index) => pair(row, group.records[index]));
      }
    },

    /** Where one row and one record are all that is left with a key. */
    lastLeft: (keyOf: KeyOf) => pairLoners(groups(keyOf)),

    /** Where no other row or record has the key at all. */
    unique: (keyOf: KeyOf, only: (traits: Traits) => unknown = () => true) =>
      pairLoners(sharing(keyOf, rows.filter(only), records.filter(only))),
  };
}

export type Pairing = ReturnType<typeof createPairing>;
