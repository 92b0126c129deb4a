import memoize from 'lodash/memoize';

import { shortHash } from '../files';
import { transform } from '../map/transform';
import { describePlace, quote } from '../problems';
import type { SourceTable } from '../tables/columns';
import type { SourceRow } from '../tables/row';
import { pairByName, pairByText } from './byName';
import { pairByPlace } from './byPlace';
import { doubtsIn } from './doubts';
import { findDrift } from './drift';
import type { Frame, Lock, Locked, Traits } from './lock';
import { makeIds } from './make';
import { createPairing, exactly } from './pairing';
import { placeOf } from './places';

interface Unidentified extends Omit<Traits, 'details'> {
  row: SourceRow;
  /** The cells that describe it, by which it is known even under a new name. */
  details?(): unknown[];
}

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

/** Gives rows their ids, and gathers the lock that will give them the same ones next time. */
export function createIdentifier(stored: Lock, frame: Frame) {
  const lock: Lock = { frame, ids: { ...stored.ids } };
  const hashOf = memoize((text: string) => shortHash(text).slice(0, 8));

  function traitsOf({ row, name, within, details, at }: Unidentified): Traits {
    const described = details?.().join('\n').trim();
    const cells = at ? undefined : hashOf(row.signature());
    return { name, within, details: described ? hashOf(described) : undefined, cells, at };
  }

  function recordsOf(table: SourceTable, rows: Traits[]): Locked[] {
    const records = stored.ids[table] ?? [];
    if (table !== 'markers' || !stored.frame) return records;
    const drift = findDrift(
      rows,
      records.filter(({ gone }) => !gone),
      stored.frame,
      frame,
    );
    return records.map((record) => ({ ...record, at: transform(drift, placeOf(record)) }));
  }

  function recognise(table: SourceTable, lacking: Map<Traits, Unidentified>, records: Locked[]) {
    const rows = [...lacking.keys()];
    const pairing = createPairing(rows, records);
    if (table === 'markers') {
      pairByPlace(pairing, frame);
      for (const [one, doubt] of doubtsIn(pairing, rows, records, frame)) {
        lacking.get(one)?.row.error('id', doubt);
      }
    } else if (table === 'objectives') pairByText(pairing);
    else pairByName(pairing);
    return Array.from(pairing.pairs, ([row, { id }]) => [row, id] as const);
  }

  const identify: Identify = (table, unidentified) => {
    const rows = unidentified.map((one) => ({ ...one, id: one.row.text('id') }));
    const claimed = claimIds(table, rows);
    const lacking = new Map(rows.filter(({ id }) => !id).map((row) => [traitsOf(row), row]));
    reportTwins(table, lacking);
    const traits = [...lacking.keys()];
    const records = recordsOf(table, traits).filter(
      ({ id, within }) => !claimed.has(scoped(table, id, within)),
    );

    const ids = new Map(recognise(table, lacking, records));
    const kept = new Set(ids.values());
    const fresh = traits.filter((one) => !ids.has(one));
    const taken = new Set(fresh.length > 0 ? [...rows, ...records].map(({ id }) => id) : []);
    for (const [one, id] of makeIds(fresh, taken)) ids.set(one, id);
    for (const [one, row] of lacking) row.id = ids.get(one) ?? '';

    // An id that was written into its row to settle a doubt stays when that cell is lost again.
    const locked = new Set(stored.ids[table]?.map(({ id, within }) => scoped(table, id, within)));
    const settled = rows.filter(({ id, within }) => {
      const key = scoped(table, id, within);
      return claimed.has(key) && locked.has(key);
    });

    lock.ids[table] = [
      ...settled.map((row) => ({ id: row.id, ...traitsOf(row) })),
      ...Array.from(ids, ([one, id]) => ({ id, ...one })),
      ...records.filter(({ id }) => !kept.has(id)).map((record) => ({ ...record, gone: true })),
    ];
    return rows;
  };

  return { identify, lock };
}
