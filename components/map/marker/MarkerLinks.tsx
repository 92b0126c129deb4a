import { StyleSheet, View } from 'react-native';

import { EntryWell } from '@/components/entry/EntryWell';
import { QuestRow } from '@/components/quests/QuestRow';
import { Row, SectionTitle, useSurface, Well } from '@/components/ui';
import { corner, space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { countOf } from '@/lib/format';
import type { Entry } from '@/lib/schema';
import { tierName } from '@/lib/tiers';

export function EntryPreview({ entry }: { entry: Entry }) {
  const catalog = useCatalog();
  const open = useOpen();
  const uses = catalog.recipesUsing(entry.id).length;
  const drops = entry.drops?.flatMap(({ entryId }) => catalog.entry(entryId)?.name ?? []) ?? [];
  const facts = [
    tierName(catalog.tier(entry.tier)),
    uses > 0 && `used in ${countOf(uses, 'recipe')}`,
    drops.length > 0 && `drops ${drops.join(', ')}`,
  ];
  return (
    <Row
      leading={<EntryWell entry={entry} />}
      title={entry.name}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={() => open({ name: 'Entry', params: { id: entry.id } })}
      style={[styles.preview, useSurface('raised')]}
    />
  );
}

/** The quests and the lore notes that point at a marker. */
export function MarkerMentions({ markerId }: { markerId: string }) {
  const catalog = useCatalog();
  const open = useOpen();
  const questIds = new Set(catalog.objectivesAt(markerId).map(({ questId }) => questId));
  const quests = [...questIds].flatMap((id) => catalog.quest(id) ?? []);
  const notes = catalog.notesAt(markerId);
  return (
    <>
      {quests.length > 0 && (
        <View>
          <SectionTitle title="Quests that lead here" />
          {quests.map((quest) => (
            <QuestRow key={quest.id} quest={quest} />
          ))}
        </View>
      )}
      {notes.length > 0 && (
        <View>
          <SectionTitle title="Lore found here" />
          {notes.map(({ id, title, group }) => (
            <Row
              key={id}
              leading={<Well glyph="script-text" />}
              title={title}
              detail={group}
              onPress={() => open({ name: 'Note', params: { id } })}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { padding: space.sm, paddingVertical: space.sm, borderRadius: corner.lg },
});
