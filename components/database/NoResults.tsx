import { NoMatches } from '@/components/lists/SearchNotes';
import { Button, EmptyState } from '@/components/ui';
import { isFiltering, type Filters } from '@/lib/database/browse';
import { formatCount } from '@/lib/format';
import type { Query } from '@/lib/search';

interface Props {
  query: Query;
  filters: Filters;
  /** How many results there would be without the filters. */
  matchCount: number;
  onClearFilters: () => void;
}

export function NoResults({ query, filters, matchCount, onClearFilters }: Props) {
  const wayOut = (label: string) => (
    <Button compact kind="outlined" label={label} onPress={onClearFilters} />
  );
  if (query.state === 'ready') {
    return (
      <NoMatches query={query}>
        {matchCount > 0 && wayOut(`Show ${formatCount(matchCount)} hidden by filters`)}
      </NoMatches>
    );
  }
  if (isFiltering({ ...filters, favouritesOnly: false })) {
    return (
      <EmptyState glyph="filter-off-outline" title="Nothing fits these filters">
        {wayOut('Clear filters')}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      glyph="star-outline"
      title="No favourites yet"
      detail="Tap the star on an entry to keep it here."
    >
      {wayOut('Clear filters')}
    </EmptyState>
  );
}
