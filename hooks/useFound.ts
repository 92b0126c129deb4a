import { useMemo } from 'react';

import type { ColouredCategory } from '@/lib/catalog';
import type { FoundMarks } from '@/lib/foundMarks';
import type { Marker } from '@/lib/schema';
import { selectFoundAt, watchFoundMarks } from '@/store/found';
import { counterFor, selectFoundByCategory } from '@/store/tally';

import { useCatalog } from './useCatalog';
import { useAppSelector, useAppStore } from './useStore';

/** Only collectible markers count, in both numbers. */
export interface FoundCount {
  found: number;
  total: number;
}

/** The same view for as long as the app runs. It never renders its caller. */
export function useFoundMarks(): FoundMarks {
  const store = useAppStore();
  return useMemo(() => watchFoundMarks(store), [store]);
}

/** When the marker was found, in milliseconds since 1970. */
export function useFoundAt(markerId: string | undefined): number | undefined {
  return useAppSelector((state) =>
    markerId === undefined ? undefined : selectFoundAt(state, markerId),
  );
}

/** While the list keeps its identity, a tick costs the same however long the list is. */
export function useFoundCount(markers: readonly Marker[]): FoundCount {
  const { total, selectFound } = counterFor(markers);
  return { found: useAppSelector(selectFound), total };
}

export function useCategoryFoundCount(categoryId: string): FoundCount {
  const catalog = useCatalog();
  const found = useAppSelector(
    (state) => selectFoundByCategory(state, catalog).get(categoryId) ?? 0,
  );
  return { found, total: counterFor(catalog.markersIn(categoryId)).total };
}

/** Every category that has something to find, with its count. */
export function useCategoryFoundCounts(): (FoundCount & { category: ColouredCategory })[] {
  const catalog = useCatalog();
  const counts = useAppSelector((state) => selectFoundByCategory(state, catalog));
  return catalog.markerCategories().flatMap((category) => {
    const { total } = counterFor(catalog.markersIn(category.id));
    return total > 0 ? { category, total, found: counts.get(category.id) ?? 0 } : [];
  });
}
