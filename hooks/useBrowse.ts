import { useState } from 'react';

import {
  filterEntries,
  isFiltering,
  NO_FILTERS,
  searchEntries,
  sortEntries,
  type Filters,
  type Order,
} from '@/lib/database/browse';
import type { ScreenParams } from '@/lib/routes';
import type { Query } from '@/lib/search';
import { selectFavouriteIds } from '@/store/favourites';

import { useCatalog } from './useCatalog';
import { useAppSelector } from './useStore';
import { useTypedQuery } from './useTypedQuery';

/** What the player asks of the Database. A link with a query starts afresh from that. */
export function useBrowse(link: ScreenParams['Database']) {
  const { typed, setTyped, query } = useTypedQuery();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [order, setOrder] = useState<Order>();
  const startWith = (text: string, categoryIds: string[] = []) => {
    setTyped(text);
    setFilters({ ...NO_FILTERS, categoryIds });
    setOrder(undefined);
  };

  const [followed, setFollowed] = useState<typeof link>();
  if (link !== followed) {
    setFollowed(link);
    if (link?.query) startWith(link.query);
  }

  const listing = query.state === 'ready' || isFiltering(filters);
  const clear = () => startWith('');
  const showCategory = (id: string) => startWith('', [id]);
  return {
    typed,
    setTyped,
    query,
    filters,
    setFilters,
    order,
    setOrder,
    listing,
    clear,
    showCategory,
  };
}

const NO_IDS: ReadonlySet<string> = new Set();

export function useResults(query: Query, filters: Filters, order: Order | undefined) {
  const catalog = useCatalog();
  const favouriteIds = useAppSelector((state) =>
    filters.favouritesOnly ? selectFavouriteIds(state) : NO_IDS,
  );
  const matches = searchEntries(catalog, query);
  const kept = filterEntries(matches, filters, favouriteIds);
  return { results: sortEntries(catalog, kept, order), matchCount: matches.length };
}
