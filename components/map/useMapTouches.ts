import without from 'lodash/without';

import { useToast } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useAppStore } from '@/hooks/useStore';
import { clampToMap, type Point } from '@/lib/geometry';
import { blankPin, OWN_PINS } from '@/lib/places/ownPins';
import { feelTick } from '@/platform/haptics';
import { addPin, updatePin } from '@/store/pins';
import { changeSettings, selectSettings } from '@/store/settings';

import type { OwnPinOverlay } from './overlay';
import type { OverlayActions } from './useOverlays';

/** What each kind of touch on the map does. While a pin is being moved, any touch places it. */
export function useMapTouches(overlays: OverlayActions, moving: OwnPinOverlay | undefined) {
  const catalog = useCatalog();
  const { dispatch, getState } = useAppStore();
  const toast = useToast();

  const drop = (point: Point) => {
    feelTick();
    // Otherwise the new pin would vanish with its sheet.
    const hiddenCategoryIds = without(selectSettings(getState()).hiddenCategoryIds, OWN_PINS.id);
    dispatch(changeSettings({ hiddenCategoryIds }));
    overlays.show({ kind: 'ownPin', id: dispatch(addPin(blankPin(point))), mode: 'edit' });
  };
  const place =
    moving &&
    ((point: Point) => {
      feelTick();
      const undo = dispatch(updatePin(moving.id, clampToMap(point, catalog.map)));
      overlays.close();
      toast({ message: 'Pin moved', undo });
    });

  return {
    onPinPress: (id: string) =>
      overlays.show(
        catalog.marker(id) ? { kind: 'marker', id } : { kind: 'ownPin', id, mode: 'view' },
      ),
    onStackPress: (ids: string[]) => overlays.show({ kind: 'stack', ids }),
    onMapPress: place ?? overlays.close,
    onLongPress: place ?? drop,
  };
}
