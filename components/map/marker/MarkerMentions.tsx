import { View } from 'react-native';

import { QuestRow } from '@/components/quests/QuestRow';
import { Row, SectionTitle, Well } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';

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
