import { groupBy } from '@/lib/collections';

import { IDENTITY } from '../map/transform';
import { describePlace, quote } from '../problems';
import type { SourceTable } from '../tables/columns';
import type { SourceRow } from '../tables/row';
import { pairByName } from './byName';
import { pairByPlace } from './byPlace';
import { pairByText } from './byText';
import { questionsOf } from './doubts';
import type { Maps } from './drift';
import { inferencesOf } from './inferences';
import type { Frame, Lock, Traits } from './lock';
import { makeIds } from './make';
import { createPairing, exactly, type Group } from './pairing';
import { traitsReader, type Unidentified } from './traits';

export type Identified<More = unknown> = More & { row: SourceRow; id: string; name: string };

export type Identify = <One extends Unidentified>(
  table: SourceTable,
  rows: One[],
) => Identified<One>[];

/** An objective's id need only be unique in its quest, and a category's in its kind. */
const scoped = (table: SourceTable, id: string, within = '') =>
  table === 'objectives' || table === 'categories' ? `${within}\n${id}` : id;

/** The ids that rows bring themselves. Any that repeats is reported. */
function claimIds(table: SourceTable, rows: Identified<{ within?: string }>[]) {
  const claimed = new Map<string, SourceRow>();
  for (const { row, id, within } of rows) {
    if (!id) continue;
    const first = claimed.get(scoped(table, id, within));
    if (!first) claimed.set(scoped(table, id, within), row);
    else row.error('id', `Duplicate id: ${quote(id)} is also in ${describePlace(first.place())}.`);
  }
  return claimed;
}

/** Rows without ids that nothing tells apart. Two chests can share a spot, and a step can recur. */
function reportTwins(table: SourceTable, rows: Map<Traits, Unidentified>) {
  if (table === 'objectives') return;
  const firsts = new Map<string, SourceRow>();
  for (const [traits, { row }] of rows) {
    const key = exactly(traits);
    const first = firsts.get(key);
    if (!first) firsts.set(key, row);
    else {
      const message = `Duplicate row: this repeats ${describePlace(first.place())}.`;
      row.sheet.report(table === 'markers' ? 'warning' : 'error', row.place(), message);
    }
  }
}

/** Pairs a table's rows that have no id with the lock's records that no row claims. */
function recognise(table: SourceTable, open: Group, typed: Group[], maps: Maps) {
  if (table === 'markers') return pairByPlace(open, typed, maps);
  const pairing = createPairing(open, typed);
  if (table === 'objectives') pairByText(pairing, open);
  else pairByName(pairing, { canBeRenamed: table !== 'recipes' });
  return { pairing, records: open.records, drift: IDENTITY };
}

/** Gives rows their ids, and gathers the lock that will give them the same ones next time. */
export function createIdentifier(stored: Lock, frame: Frame, { hasMap }: Pick<Maps, 'hasMap'>) {
  const lock: Lock = { frame, ids: { ...stored.ids } };
  const maps = { before: stored.frame ?? frame, now: frame, hasMap };
  const inferences: string[][] = [];

  const identify: Identify = (table, unidentified) => {
    const rows = unidentified.map((one) => ({ ...one, id: one.row.text('id') }));
    const claimed = claimIds(table, rows);
    const known = stored.ids[table] ?? [];
    if (known.length === 0 && rows.every(({ id }) => id)) return rows;

    const traitsOf = traitsReader(table, rows, known);
    const lacking = new Map(rows.filter(({ id }) => !id).map((row) => [traitsOf(row), row]));
    reportTwins(table, lacking);

    const keyOf = ({ id, within }: { id: string; within?: string }) => scoped(table, id, within);
    const claimedRecords = groupBy(
      known.filter((one) => claimed.has(keyOf(one))),
      keyOf,
    );
    const typed = rows
      .filter(({ id }) => id)
      .map((one) => ({
        rows: [{ id: one.id, ...traitsOf(one) }],
        records: claimedRecords.get(keyOf(one)) ?? [],
      }));
    const open = {
      rows: [...lacking.keys()],
      records: known.filter((one) => !claimed.has(keyOf(one))),
    };

    const { pairing, records, drift } = recognise(table, open, typed, maps);
    for (const [one, message] of questionsOf(pairing)) {
      lacking.get(one)?.row.error('id', message);
    }

    inferences.push(inferencesOf(pairing, drift, (one) => lacking.get(one)?.row));

    const ids = new Map(Array.from(pairing.pairs, ([one, { id }]) => [one, id]));
    const fresh = open.rows.filter((one) => !ids.has(one));
    const taken = new Set(fresh.length > 0 ? [...rows, ...records].map(({ id }) => id) : []);
    for (const [one, id] of makeIds(fresh, taken)) ids.set(one, id);
    for (const [one, row] of lacking) row.id = ids.get(one) ?? '';

    const kept = new Set(pairing.pairs.values());
    lock.ids[table] = [
      // An id that was written into its row stays when that cell is lost again.
      ...typed.flatMap((one) => one.rows),
      ...Array.from(ids, ([one, id]) => ({ id, ...one })),
      ...records.filter((one) => !kept.has(one)).map((record) => ({ ...record, gone: true })),
    ];
    return rows;
  };

  return { identify, lock, inferences: () => inferences.flat() };
}
