import { weakMapMemoize } from '@reduxjs/toolkit';
import once from 'lodash/once';
import sumBy from 'lodash/sumBy';

import type { Catalog } from '@/lib/catalog';

import { toggleMark } from './edit';
import { newestFirst, newestOf, presentIn } from './present';
import { selectTable, selectValue, tableSelector } from './select';
import type { RootState } from './store';
import type { Table } from './table';

export const toggleFavourite = (entryId: string) => toggleMark('favourites', entryId);

export const selectIsFavourite = (state: RootState, entryId: string) =>
  selectValue(state, 'favourites', entryId) !== undefined;

/** Gone ones included. */
export const selectFavouriteIds = tableSelector(
  'favourites',
  (favourites): ReadonlySet<string> => new Set(favourites.map(([entryId]) => entryId)),
);

const favouritesIn = weakMapMemoize((catalog: Catalog, table: Table<number>) => {
  const lists = Object.values(table).map((bucket) => presentIn(catalog.entry, bucket));
  return {
    count: sumBy(lists, 'length'),
    newest: newestOf(lists).map(({ row }) => row),
    all: once(() => newestFirst(lists.flat()).map(({ row }) => row)),
  };
});

/** The favourite entries that the content has, newest first. `all` sorts them only when asked. */
export const selectFavourites = (state: RootState, catalog: Catalog) =>
  favouritesIn(catalog, selectTable(state, 'favourites'));
