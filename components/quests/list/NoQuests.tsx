import { NoMatches } from '@/components/lists/SearchNotes';
import { Button, EmptyState } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { questLines, type QuestFilter } from '@/lib/quests';
import type { Query } from '@/lib/search';

const WORDS: Record<QuestFilter, { glyph: string; title: string; detail: string }> = {
  All: {
    glyph: 'flag-variant-outline',
    title: 'No quests yet',
    detail: 'The game data has none. You can check for an update on the Saved tab.',
  },
  'In progress': {
    glyph: 'compass-outline',
    title: 'Nothing under way',
    detail: 'Tick any objective, and its quest waits here with the next step.',
  },
  Completed: {
    glyph: 'trophy-outline',
    title: 'No trophies yet',
    detail: 'A quest comes here when its last objective is ticked.',
  },
  'Not started': {
    glyph: 'flag-checkered',
    title: 'No stone unturned',
    detail: 'You have begun every quest there is.',
  },
};

interface Props {
  filter: QuestFilter;
  query: Query;
  onFilter: (filter: QuestFilter) => void;
}

export function NoQuests({ filter, query, onFilter }: Props) {
  const catalog = useCatalog();
  const elsewhere = questLines(catalog, catalog.quests(), query).length > 0;
  const widen = (label: string) =>
    elsewhere && <Button compact kind="tinted" label={label} onPress={() => onFilter('All')} />;
  if (query.state === 'ready') {
    return <NoMatches query={query}>{widen('Look in every quest')}</NoMatches>;
  }
  return <EmptyState {...WORDS[elsewhere ? filter : 'All']}>{widen('Browse quests')}</EmptyState>;
}
