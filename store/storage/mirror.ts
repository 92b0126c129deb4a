import isEqual from 'lodash/isEqual';

import { damageFound } from '../health';
import { type Buckets, type Patch, type Records, recordsRead } from '../records';
import type { AppStore } from '../store';
import { type BucketPatch, EMPTY, patched } from '../table';
import { type Address, addressOf, splitAddress } from './keys';
import { readAllRows, readRows } from './read';
import type { Row } from './row';
import { createWriter } from './write';

function byAddress<Held>(tables: Readonly<Record<string, Readonly<Record<string, Held>>>>) {
  return Object.entries(tables).flatMap(([path, buckets]) =>
    Object.entries(buckets).map(([number, held]) => [addressOf(path, number), held] as const),
  );
}

const addressesOf = (records: Records) => byAddress(records).map(([address]) => address);

/** A browser tab can go this long without seeing what another has written. */
const UNSEEN_MS = 300;

/** Knows how a store and storage differ, and carries the difference either way when asked. */
export function createMirror(store: AppStore) {
  const write = createWriter();
  const unsaved = new Map<Address, BucketPatch>();
  let unread: Set<Address> | 'all' = 'all';
  let lastSave = { at: 0, changes: new Map<Address, BucketPatch>() };
  /** Saved changes whose rows another tab wrote at the same moment. */
  const crossed = new Map<Address, BucketPatch>();

  function noteUnsaved(address: Address, patch: BucketPatch) {
    unsaved.set(address, { ...unsaved.get(address), ...patch });
  }

  function show(rows: ReadonlyMap<Address, Row>) {
    const { records } = store.getState();
    const buckets: Buckets = {};
    for (const [address, row] of rows) {
      const { path = '', number = '' } = splitAddress(address) ?? {};
      const shown = records[path]?.[number] ?? null;
      const own = crossed.get(address);
      crossed.delete(address);
      // A tab that changed only these same records meant to. Any other wrote over them unawares.
      if (own && !isEqual(patched(row.bucket, own), shown)) {
        unsaved.set(address, { ...own, ...unsaved.get(address) });
      }
      const bucket = patched(row.bucket, unsaved.get(address) ?? EMPTY);
      if (!isEqual(bucket, shown)) (buckets[path] ??= {})[number] = bucket;
      if (row.damaged) {
        // Writing a damaged row sets its text aside first.
        noteUnsaved(address, EMPTY);
        store.dispatch(damageFound());
      }
    }
    if (Object.keys(buckets).length > 0) store.dispatch(recordsRead(buckets));
  }

  return {
    changedHere(patch: Patch) {
      for (const [address, own] of byAddress(patch)) noteUnsaved(address, own);
    },

    changedElsewhere(addresses: readonly Address[] | 'all') {
      if (addresses === 'all' || unread === 'all') unread = 'all';
      else for (const address of addresses) unread.add(address);
      if (addresses === 'all' || Date.now() - lastSave.at > UNSEEN_MS) return;
      for (const address of addresses) {
        const own = lastSave.changes.get(address);
        if (own) crossed.set(address, own);
      }
    },

    async load() {
      const wanted = unread;
      if (wanted !== 'all' && wanted.size === 0) return;
      unread = new Set();
      try {
        const { rows, complete } = await (wanted === 'all'
          ? readAllRows(addressesOf(store.getState().records))
          : readRows([...wanted]));
        show(rows);
        if (!complete) throw new Error('Some rows cannot be read.');
      } catch (error) {
        unread = 'all';
        throw error;
      }
    },

    async save() {
      if (unsaved.size === 0) return;
      const saving = new Map(unsaved);
      await write(saving);
      lastSave = { at: Date.now(), changes: saving };
      for (const [address, patch] of saving) {
        if (unsaved.get(address) === patch) unsaved.delete(address);
      }
    },
  };
}
