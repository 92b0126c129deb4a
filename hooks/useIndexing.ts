import { useEffect } from 'react';

import type { Catalog } from '@/lib/catalog';
import { entryIndex } from '@/lib/database/browse';
import { productsByStation } from '@/lib/database/relations';

/** After the screen has appeared, and before a thumb can reach the keyboard. */
const START_AFTER_MS = 300;
const PAUSE_MS = 30;

/**
 * Builds the indexes that a search and an entry need, one at a time, so that the first keystroke
 * and the first entry do not pay for them. The catalog builds each on its first look-up.
 */
export function useIndexing(catalog: Catalog) {
  useEffect(() => {
    const { entry, entryNamed, recipesFor, recipesUsing, droppedBy, markersOf } = catalog;
    const lookUps = [entry, entryNamed, recipesFor, recipesUsing, droppedBy, markersOf];
    const tasks = [
      () => entryIndex(catalog),
      ...lookUps.map((lookUp) => () => lookUp('')),
      () => productsByStation(catalog),
    ];
    let timer: ReturnType<typeof setTimeout>;
    const next = () => {
      tasks.shift()?.();
      if (tasks.length > 0) timer = setTimeout(next, PAUSE_MS);
    };
    timer = setTimeout(next, START_AFTER_MS);
    return () => clearTimeout(timer);
  }, [catalog]);
}
