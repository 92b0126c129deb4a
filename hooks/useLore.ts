import { shallowEqual } from 'react-redux';

import { countOf, formatShare } from '@/lib/format';
import { collectibleOf } from '@/lib/lore';
import type { LoreNote } from '@/lib/schema';
import { selectFoundAt } from '@/store/found';

import { useCatalog } from './useCatalog';
import { useAppSelector } from './useStore';

/** Those of the notes that can be found and are not. The same array until that changes. */
export function useMissingNotes(notes: readonly LoreNote[]): readonly LoreNote[] {
  const catalog = useCatalog();
  return useAppSelector(
    (state) =>
      notes.filter((note) => {
        const marker = collectibleOf(catalog, note);
        return marker && selectFoundAt(state, marker.id) === undefined;
      }),
    shallowEqual,
  );
}

/** Counts notes and not markers, since one marker can hold several. */
export function useNoteTally(notes: readonly LoreNote[]) {
  const catalog = useCatalog();
  const total = notes.filter((note) => collectibleOf(catalog, note)).length;
  const found = total - useMissingNotes(notes).length;
  const words = total > 0 ? `${formatShare(found, total)} found` : countOf(notes.length, 'note');
  return { found, total, words };
}
