import { weakMapMemoize } from '@reduxjs/toolkit';

import { TABLES, type TableName, type Value } from './schema';

/** Records under prefixed ids, so that `__proto__` and `constructor` are keys like any other. */
export type Bucket<Held = Value> = Readonly<Record<string, Held>>;

/** Records spread over numbered buckets, so that a change copies and saves only a few of them. */
export type Table<Held = Value> = Readonly<Record<string, Bucket<Held>>>;

/** New values for some of a bucket's keys. Null deletes. */
export type BucketPatch = Record<string, Value | null>;

export const EMPTY: Readonly<Record<string, never>> = {};

export const keyOf = (id: string) => `#${id}`;
export const idOf = (key: string) => key.slice(1);
export const isKey = (text: string) => text[0] === '#';

export function bucketNumber(name: TableName, id: string): number {
  // An objective's id starts with its quest's, so that a quest's ticks share a bucket.
  const end = name === 'objectives' ? id.indexOf(',') : id.length;
  let hash = 0;
  for (let index = 0; index < end; index++) hash = (hash * 131 + id.charCodeAt(index)) % 1_000_003;
  return hash % TABLES[name].buckets;
}

export function valueIn<Held>(name: TableName, table: Table<Held>, id: string): Held | undefined {
  return table[bucketNumber(name, id)]?.[keyOf(id)];
}

export function entriesOf<Held>(table: Table<Held>): [id: string, value: Held][] {
  return Object.values(table).flatMap((bucket) =>
    Object.entries(bucket).map(([key, value]): [string, Held] => [idOf(key), value]),
  );
}

export const idsOf = (table: Table) =>
  Object.values(table).flatMap((bucket) => Object.keys(bucket).map(idOf));

const bucketSize = weakMapMemoize((bucket: Bucket) => Object.keys(bucket).length);

export const sizeOf = weakMapMemoize((table: Table) =>
  Object.values(table).reduce((sum, bucket) => sum + bucketSize(bucket), 0),
);

/** A copy with the patch applied, or null if that leaves nothing. */
export function patched<Held>(
  before: Readonly<Record<string, Held>> | undefined,
  patch: Record<string, Held | null>,
): Record<string, Held> | null {
  const after = { ...before };
  for (const [key, value] of Object.entries(patch)) {
    if (value === null) delete after[key];
    else after[key] = value;
  }
  return Object.keys(after).length > 0 ? after : null;
}

function idsOnlyIn(table: Table, other: Table): string[] {
  return Object.entries(table).flatMap(([number, bucket]) => {
    const twin = other[number] ?? EMPTY;
    if (twin === bucket) return [];
    return Object.keys(bucket)
      .filter((key) => !(key in twin))
      .map(idOf);
  });
}

/** The ids that came and went between two versions of a table. Untouched buckets cost nothing. */
export const difference = weakMapMemoize((before: Table, after: Table) => ({
  added: idsOnlyIn(after, before),
  removed: idsOnlyIn(before, after),
}));
