import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';

import { TABLES, type TableName, type Value } from './schema';
import { type BucketPatch, EMPTY, patched, type Table } from './table';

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

/** The player changed something, which is to be saved. */
export const recordsChanged = createAction<Patch>('records/changed');

/** Storage holds something that this copy of the app has not seen. */
export const recordsRead = createAction<Patch>('records/read');

// Not a slice: Immer would walk and freeze every record of a large change.
export function recordsReducer(records: Records = EMPTY, action: UnknownAction): Records {
  if (!recordsChanged.match(action) && !recordsRead.match(action)) return records;
  const tables = mapValues(action.payload, (patches, path) => {
    const table = records[path];
    const buckets = mapValues(patches, (patch, number) => patched(table?.[number], patch));
    return patched(table, buckets);
  });
  return patched(records, tables) ?? EMPTY;
}
