import { NoMatches } from '@/components/lists/SearchNotes';
import { Button, EmptyState } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { noteLines } from '@/lib/lore';
import type { Query } from '@/lib/search';

export function NoNotes({ query, onShowAll }: { query: Query; onShowAll: () => void }) {
  const catalog = useCatalog();
  const filteredOut = noteLines(catalog, catalog.notes, query).length > 0;
  const showAll = filteredOut && (
    <Button compact kind="tinted" label="Include found notes" onPress={onShowAll} />
  );
  if (query.state === 'ready') return <NoMatches query={query}>{showAll}</NoMatches>;
  return filteredOut ? (
    <EmptyState
      glyph="book-check"
      title="The codex is complete"
      detail="You have found every note on the map."
    >
      {showAll}
    </EmptyState>
  ) : (
    <EmptyState
      glyph="book-open-blank-variant"
      title="No lore yet"
      detail="The game data has no notes. You can check for an update on the Saved tab."
    />
  );
}
