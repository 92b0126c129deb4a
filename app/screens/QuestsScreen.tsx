import { QuestList } from '@/components/quests/list/QuestList';
import { QuestsHeader } from '@/components/quests/list/QuestsHeader';
import { Screen } from '@/components/ui';

export function QuestsScreen() {
  return (
    <Screen>
      <QuestsHeader />
      <QuestList />
    </Screen>
  );
}
