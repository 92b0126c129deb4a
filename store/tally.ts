import { weakMapMemoize } from '@reduxjs/toolkit';
import compact from 'lodash/compact';
import once from 'lodash/once';

import type { Catalog } from '@/lib/catalog';
import { groupBy } from '@/lib/collections';
import type { Marker } from '@/lib/schema';

import { type Dated, newestOf, presentIn } from './present';
import { selectTable } from './select';
import type { RootState } from './store';
import { type Bucket, difference, EMPTY, type Table, valueIn } from './table';

// Found marks joined with their markers. Only collectible markers count.

const findsIn = weakMapMemoize((catalog: Catalog, bucket: Bucket<number>) =>
  groupBy(
    presentIn(catalog.marker, bucket).filter(({ row }) => row.collectible),
    ({ row }) => row.categoryId,
  ),
);

function addUp(groupings: ReadonlyMap<string, unknown[]>[]): ReadonlyMap<string, number> {
  const counts = new Map<string, number>();
  for (const groups of groupings) {
    groups.forEach(({ length }, key) => counts.set(key, (counts.get(key) ?? 0) + length));
  }
  return counts;
}

const byCategory = weakMapMemoize((catalog: Catalog, table: Table<number>) =>
  addUp(Object.values(table).map((bucket) => findsIn(catalog, bucket))),
);

/** How many markers are found, by category id. */
export const selectFoundByCategory = (state: RootState, catalog: Catalog) =>
  byCategory(catalog, selectTable(state, 'found'));

const byRegion = weakMapMemoize((finds: Dated<Marker>[]) =>
  groupBy(finds, ({ row }) => row.region ?? ''),
);

const inCategory = weakMapMemoize((catalog: Catalog, table: Table<number>, categoryId: string) => {
  const lists = compact(
    Object.values(table).map((bucket) => findsIn(catalog, bucket).get(categoryId)),
  );
  return { byRegion: addUp(lists.map((finds) => byRegion(finds))), latest: newestOf(lists) };
});

/** One category's count in each region ('' is "no region"), and its last few finds. */
export const selectCategoryFinds = (state: RootState, catalog: Catalog, categoryId: string) =>
  inCategory(catalog, selectTable(state, 'found'), categoryId);

/** Counts the collectible markers of one list, and keeps up with how many of them are found. */
export const counterFor = weakMapMemoize((markers: readonly Marker[]) => {
  const collectible = markers.filter((marker) => marker.collectible);
  const members = once(() => new Set(collectible.map(({ id }) => id)));
  const among = (ids: string[]) => ids.filter((id) => members().has(id)).length;
  let seen: Table = EMPTY;
  let found = 0;
  return {
    total: collectible.length,
    selectFound(state: RootState) {
      const table = selectTable(state, 'found');
      if (table === seen) return found;
      if (seen === EMPTY) {
        found = collectible.filter(({ id }) => valueIn('found', table, id) !== undefined).length;
      } else {
        const { added, removed } = difference(seen, table);
        found += among(added) - among(removed);
      }
      seen = table;
      return found;
    },
  };
});
