import type { FoundMarks } from '@/lib/foundMarks';

import { edit, setMarks, toggleMark } from './edit';
import { selectTable, selectValue } from './select';
import type { AppStore, RootState } from './store';
import { difference, idsOf, sizeOf } from './table';

export const setFound = (markerIds: readonly string[], found: boolean) =>
  setMarks('found', markerIds, found);

export const toggleFound = (markerId: string) => toggleMark('found', markerId);

export const resetFound = () => edit((editor) => editor.clear('found'));

export const selectFoundAt = (state: RootState, markerId: string) =>
  selectValue(state, 'found', markerId);

/** Gone ones included. */
export const selectFoundTotal = (state: RootState) => sizeOf(selectTable(state, 'found'));

export function watchFoundMarks(store: AppStore): FoundMarks {
  const current = () => selectTable(store.getState(), 'found');
  return {
    has: (markerId) => selectFoundAt(store.getState(), markerId) !== undefined,
    ids: () => idsOf(current()),
    subscribe(listener) {
      let seen = current();
      return store.subscribe(() => {
        if (current() === seen) return;
        const { added, removed } = difference(seen, current());
        seen = current();
        if (added.length + removed.length > 0) listener(added.concat(removed));
      });
    },
  };
}
