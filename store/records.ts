import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';

import { TABLES, type TableName, type Value } from './schema';
import { type Bucket, type BucketPatch, EMPTY, patched, type Table } from './table';

/** Every table that holds something, by its path. */
export type Records = Readonly<Record<string, Table>>;

/** A change to any number of records, by table path, bucket number and key. */
export type Patch = Record<string, Record<string, BucketPatch>>;

export const tablePath = (name: TableName, playthroughId: string) =>
  TABLES[name].shared ? name : `${name}@${playthroughId}`;

export function splitPath(path: string) {
  const [name = '', playthroughId] = path.split('@');
  return { name, playthroughId };
}

export function tableIn<Name extends TableName>(records: Records, name: Name, playthroughId = '') {
  // A path starts with its table's name, which decides what is written there.
  return (records[tablePath(name, playthroughId)] ?? EMPTY) as Table<Value<Name>>;
}

/** The player changed something. */
export const recordsChanged = createAction<Patch>('records/changed');

/** Whole buckets by table path and number. Null is an empty one. */
export type Buckets = Record<string, Record<string, Bucket | null>>;

/** Storage holds buckets that this copy of the app has not seen. */
export const recordsRead = createAction<Buckets>('records/read');

function withBuckets(records: Records, buckets: Buckets): Records {
  const tables = mapValues(buckets, (own, path) => patched(records[path], own));
  return patched(records, tables) ?? EMPTY;
}

// Not a slice: Immer would walk and freeze every record of a large change.
export function recordsReducer(records: Records = EMPTY, action: UnknownAction): Records {
  if (recordsRead.match(action)) return withBuckets(records, action.payload);
  if (!recordsChanged.match(action)) return records;
  const buckets = mapValues(action.payload, (patches, path) =>
    mapValues(patches, (patch, number) => patched(records[path]?.[number], patch)),
  );
  return withBuckets(records, buckets);
}
