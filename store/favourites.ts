import { toggleMark } from './edit';
import { selectValue, tableSelector } from './select';
import type { RootState } from './store';

export const toggleFavourite = (entryId: string) => toggleMark('favourites', entryId);

export const selectIsFavourite = (state: RootState, entryId: string) =>
  selectValue(state, 'favourites', entryId) !== undefined;

/** Newest first, gone ones included. */
export const selectFavouriteIds = tableSelector('favourites', (favourites): ReadonlySet<string> => {
  favourites.sort((a, b) => b[1] - a[1] || (a[0] < b[0] ? -1 : 1));
  return new Set(favourites.map(([entryId]) => entryId));
});
