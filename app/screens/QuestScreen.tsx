import { QuestDetail } from '@/components/quests/detail/QuestDetail';
import { QuestRing } from '@/components/quests/QuestMeters';
import { NotInGameData, Screen, ScreenHeader } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useQuestProgress } from '@/hooks/useQuests';

export function QuestScreen({ id }: { id: string }) {
  const quest = useCatalog().quest(id);
  const progress = useQuestProgress(id);
  if (!quest) return <NotInGameData what="quest" />;
  return (
    <Screen>
      <ScreenHeader back eyebrow={progress.state} title={quest.name}>
        <QuestRing progress={progress} />
      </ScreenHeader>
      <QuestDetail quest={quest} />
    </Screen>
  );
}
