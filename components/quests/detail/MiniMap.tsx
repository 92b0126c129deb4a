import type { Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Card, usePictureSource, useTheme } from '@/components/ui';
import { BUTTON_HEIGHT, corner, space, stroke, TOUCH_TARGET } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { useQuestProgress } from '@/hooks/useQuests';
import { stepsByMarker } from '@/lib/quests';
import type { WorldMapHandle } from '@/map/types';
import { WorldMap } from '@/map/WorldMap';

import { StepCallout } from './StepCallout';
import { useStepPins } from './useStepPins';

export interface Pointed {
  objectiveId: string;
  markerId?: string;
}

interface Props {
  ref: Ref<View>;
  mapRef: Ref<WorldMapHandle>;
  questId: string;
  pointed?: Pointed;
  onPoint: (pointed?: Pointed) => void;
  onShowStep: () => void;
}

const ZOOM_LIMIT = 3;
/** Of the window's height. A drag on the map does not scroll, so it leaves the page room to. */
const HEIGHT_SHARE = 0.34;
export const UNDER_CALLOUT = { top: TOUCH_TARGET + space.sm, right: 0, bottom: 0, left: 0 };

export function MiniMap({ ref, mapRef, questId, pointed, onPoint, onShowStep }: Props) {
  const catalog = useCatalog();
  const pictures = usePictureSource();
  const open = useOpen();
  const { colours } = useTheme();
  const height = Math.round(useWindowDimensions().height * HEIGHT_SHARE);
  const { objectives, doneIds, next } = useQuestProgress(questId);
  const steps = stepsByMarker(objectives, doneIds, pointed?.objectiveId);
  const { markers, pins, extraPins, lookOf } = useStepPins(questId, steps);
  if (markers.length === 0) return null;

  const pointAt = (markerId: string) => {
    const step = steps.get(markerId);
    onPoint(step && { objectiveId: step.objective.id, markerId });
  };
  const pointedMarker = catalog.marker(pointed?.markerId);
  const pointedStep = pointedMarker && steps.get(pointedMarker.id);

  return (
    <View ref={ref} collapsable={false}>
      <Card style={styles.card}>
        <View style={[styles.window, { height }]}>
          <WorldMap
            ref={mapRef}
            testID="mini-map"
            extent={catalog.map}
            background={catalog.game.mapBackground}
            pictures={pictures}
            labels={catalog.mapLabels}
            pins={pins}
            lookOf={lookOf}
            extraPins={extraPins}
            selectedId={pointedMarker?.id ?? next?.markerIds.find(catalog.marker)}
            initialView={{ fit: markers }}
            zoomLimit={ZOOM_LIMIT}
            onPinPress={pointAt}
            onStackPress={([first]) => first && pointAt(first)}
            onMapPress={() => onPoint()}
          />
          {pointedStep && (
            <StepCallout step={pointedStep} place={pointedMarker.name} onPress={onShowStep} />
          )}
        </View>
        <Button
          kind="plain"
          icon="expand"
          label="Open on full map"
          onPress={() => open({ name: 'Map', params: { quest: questId } })}
          style={[styles.button, { backgroundColor: colours.card }]}
        />
      </Card>
    </View>
  );
}

const INNER_CORNER = corner.card - stroke.thin;

const styles = StyleSheet.create({
  card: { padding: 0 },
  window: {
    borderTopLeftRadius: INNER_CORNER,
    borderTopRightRadius: INNER_CORNER,
    overflow: 'hidden',
  },
  button: { minHeight: BUTTON_HEIGHT },
});
