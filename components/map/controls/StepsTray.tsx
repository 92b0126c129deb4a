import { QuestWell } from '@/components/quests/QuestWell';
import { Well } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { useNextSteps } from '@/hooks/useQuests';
import type { Marker } from '@/lib/schema';

import { Tray, TrayCard } from './Tray';

/** The next objective of every quest in progress. A tap goes to its place, or else its quest. */
export function StepsTray({ onGo }: { onGo: (places: readonly Marker[]) => void }) {
  const catalog = useCatalog();
  const open = useOpen();
  return (
    <Tray
      testID="steps-tray"
      items={useNextSteps()}
      keyOf={({ questId }) => questId}
      empty={
        <TrayCard
          leading={<Well glyph="flag-checkered" />}
          title="No quest in progress"
          detail="Pick the next one"
          onPress={() => open({ name: 'Quests' })}
        />
      }
    >
      {({ questId, text, markerIds }) => {
        const quest = catalog.quest(questId);
        const places = catalog.markersWithIds(markerIds);
        return (
          <TrayCard
            leading={quest && <QuestWell quest={quest} />}
            title={text}
            detail={quest?.name}
            onPress={() =>
              places.length > 0 ? onGo(places) : open({ name: 'Quest', params: { id: questId } })
            }
          />
        );
      }}
    </Tray>
  );
}
