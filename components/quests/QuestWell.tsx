import { knownGlyph, Well } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { hueFor } from '@/lib/palette';
import type { Quest } from '@/lib/schema';

export function QuestWell({ quest }: { quest: Quest }) {
  // Not by `sort`, which often counts in tens and would give every quest one hue.
  const place = useCatalog().quests().indexOf(quest);
  return <Well glyph={knownGlyph(quest.icon, 'flag-variant')} colour={hueFor(place)} />;
}
