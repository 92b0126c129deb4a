import { useRef, useState } from 'react';
import type { View } from 'react-native';

import { ScreenScroll, Text } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import type { Objective, Quest } from '@/lib/schema';
import type { WorldMapHandle } from '@/map/types';

import { Checklist } from './Checklist';
import { MiniMap, UNDER_CALLOUT, type Pointed } from './MiniMap';
import { QuestActions } from './QuestActions';
import { ComesFirst, Details, LeadsTo } from './QuestSections';
import { useReveal } from './useReveal';

export function QuestDetail({ quest }: { quest: Quest }) {
  const catalog = useCatalog();
  const { page, onScroll, reveal } = useReveal();
  const map = useRef<WorldMapHandle>(null);
  const mapCard = useRef<View>(null);
  const pointedRow = useRef<View>(null);
  const [pointed, setPointed] = useState<Pointed>();

  const locate = (objective: Objective) => {
    const markers = catalog.markersWithIds(objective.markerIds);
    setPointed({ objectiveId: objective.id, markerId: markers[0]?.id });
    map.current?.fit(markers, UNDER_CALLOUT);
    reveal(mapCard.current);
  };

  const point = (next?: Pointed) => {
    setPointed(next);
    const marker = catalog.marker(next?.markerId);
    if (marker) map.current?.reveal(marker, UNDER_CALLOUT);
  };

  return (
    <ScreenScroll ref={page} onScroll={onScroll} scrollEventThrottle={16}>
      {Boolean(quest.description) && <Text tone="muted">{quest.description.trim()}</Text>}
      <ComesFirst quest={quest} />
      <Checklist
        questId={quest.id}
        pointedId={pointed?.objectiveId}
        pointedRef={pointedRow}
        onLocate={locate}
      />
      <MiniMap
        ref={mapCard}
        mapRef={map}
        questId={quest.id}
        pointed={pointed}
        onPoint={point}
        onShowStep={() => reveal(pointedRow.current)}
      />
      <Details text={quest.details} />
      <LeadsTo quest={quest} />
      <QuestActions questId={quest.id} />
    </ScreenScroll>
  );
}
