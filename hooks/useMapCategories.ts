import { OWN_PINS } from '@/lib/places/ownPins';
import { selectPins } from '@/store/pins';
import { changeSettings, selectSettings, toggleCategory } from '@/store/settings';

import { useCatalog } from './useCatalog';
import { useAppDispatch, useAppSelector } from './useStore';

/** The categories that have something on the map, the player's own pins among them. */
export function useMapCategories() {
  const catalog = useCatalog();
  const dispatch = useAppDispatch();
  const hiddenIds = useAppSelector((state) => selectSettings(state).hiddenCategoryIds);
  const hasOwnPins = useAppSelector((state) => selectPins(state).length > 0);

  const ofGame = catalog.markerCategories().filter(({ id }) => catalog.markersIn(id).length > 0);
  const categories = hasOwnPins ? [OWN_PINS, ...ofGame] : ofGame;
  const isShown = (id: string) => !hiddenIds.includes(id);
  const hide = (hiddenCategoryIds: string[]) => dispatch(changeSettings({ hiddenCategoryIds }));
  const ids = categories.map(({ id }) => id);
  return {
    categories,
    isShown,
    shownCount: ids.filter(isShown).length,
    toggle: (id: string) => dispatch(toggleCategory(id)),
    showAll: () => hide([]),
    hideAll: () => hide(ids),
    showOnly: (only: string) => hide(ids.filter((id) => id !== only)),
  };
}
