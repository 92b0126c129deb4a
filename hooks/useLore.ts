import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import { createPace } from '@/content/pace';
import { countOf, formatCount } from '@/lib/format';
import { collectibleOf, prepareSearch } from '@/lib/lore';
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
  const words =
    total > 0
      ? `${formatCount(found)} of ${formatCount(total)} found`
      : countOf(notes.length, 'note');
  return { found, total, words };
}

async function runInSlices(steps: Iterator<unknown>) {
  const pace = createPace();
  await pace.rest();
  while (!steps.next().done) if (pace.isDue()) await pace.rest();
}

/** Reads the notes between frames, so that the first keystroke does not parse them all. */
export function usePreparedSearch() {
  const catalog = useCatalog();
  useEffect(() => {
    const steps = prepareSearch(catalog);
    void runInSlices(steps);
    return () => void steps.return();
  }, [catalog]);
}
