import partition from 'lodash/partition';

import { useTheme } from '@/components/ui';
import { readableOn, WHITE } from '@/constants/colour';
import { mapColours } from '@/constants/map';
import { useCatalog } from '@/hooks/useCatalog';
import { questMarkers, type StepAtMarker } from '@/lib/quests';
import type { ExtraPin, MapPin, PinLook } from '@/map/types';

/** An objective may name every ore vein in the world. Past this many, its markers cluster. */
const UNMERGED_PER_STEP = 8;

function useQuestMarkers(questId: string) {
  const catalog = useCatalog();
  const leading = new Set(
    catalog.objectivesOf(questId).flatMap(({ markerIds }) => markerIds.slice(0, UNMERGED_PER_STEP)),
  );
  const markers = questMarkers(catalog, questId);
  const [unmerged, rest] = partition(markers, ({ id }) => leading.has(id));
  return { markers, unmerged, rest };
}

/** A quest's markers as the map's pins, each with its step's number or with a tick. */
export function useStepPins(questId: string, steps: ReadonlyMap<string, StepAtMarker>) {
  const { colours } = useTheme();
  const { markers, unmerged, rest } = useQuestMarkers(questId);
  const lookOf = ({ id }: MapPin): PinLook => {
    const { done, number } = steps.get(id) ?? {};
    // The map is daylight art in both themes, and what a pin carries is white.
    const colour = readableOn(done ? colours.done : mapColours.highlight, WHITE);
    return { colour, icon: 'check-bold', text: done ? undefined : String(number) };
  };
  const extraPins = unmerged.map((marker): ExtraPin => {
    const look = lookOf(marker);
    return {
      ...marker,
      ...look,
      name: `${marker.name}, ${look.text ? `step ${look.text}` : 'done'}`,
    };
  });
  return { markers, extraPins, pins: rest, lookOf };
}
