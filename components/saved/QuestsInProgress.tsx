import { FirstFew } from '@/components/lists/FirstFew';
import { QuestRow } from '@/components/quests/QuestRow';
import { Row, useTheme, Well } from '@/components/ui';
import { useOpen } from '@/hooks/useOpen';
import { useQuests } from '@/hooks/useQuests';
import type { Quest } from '@/lib/schema';

import { RowGroup, Section } from './Section';

const TITLE = 'Quests in progress';
const SHOWN = 4;

const rowFor = (quest: Quest) => <QuestRow key={quest.id} quest={quest} />;

export function QuestsInProgress() {
  const { colours } = useTheme();
  const open = useOpen();
  const quests = useQuests('In progress');
  return (
    <Section title={TITLE}>
      <RowGroup>
        {quests.length === 0 && (
          <Row
            leading={<Well glyph="flag-variant" colour={colours.done} />}
            title="No quests in progress"
            detail="Tick an objective to begin."
            onPress={() => open({ name: 'Quests' })}
          />
        )}
        <FirstFew title={TITLE} items={quests} few={SHOWN} row={rowFor} />
      </RowGroup>
    </Section>
  );
}
