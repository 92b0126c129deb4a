import { useState } from 'react';

import { usePictureSource } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useFoundMarks } from '@/hooks/useFound';
import { useAppSelector } from '@/hooks/useStore';
import { OWN_PINS, ownPinName } from '@/lib/places/ownPins';
import type { Marker } from '@/lib/schema';
import type { InitialView, WorldMapProps } from '@/map/types';
import { WorldMap } from '@/map/WorldMap';
import { selectPins } from '@/store/pins';
import { selectSettings } from '@/store/settings';

interface Props extends Pick<
  WorldMapProps,
  | 'ref'
  | 'insets'
  | 'selectedId'
  | `on${'PinPress' | 'StackPress' | 'MapPress' | 'LongPress' | 'Settle'}`
> {
  firstView: () => InitialView | undefined;
  focused?: readonly Marker[];
  ownPinsFocused?: boolean;
  /** Draws the selected pin alone, so that any tap lands on the map. */
  bare: boolean;
}

/** The map engine, fed with the content and with the player's filters, marks and pins. */
export function PlayerMap({
  firstView,
  focused,
  ownPinsFocused,
  bare,
  selectedId,
  ...rest
}: Props) {
  const catalog = useCatalog();
  const pictures = usePictureSource();
  const found = useFoundMarks();
  const { pinStyle, markerScale, hiddenCategoryIds, hideFound } = useAppSelector(selectSettings);
  const placed = useAppSelector(selectPins);
  const [initialView] = useState(firstView);

  const ownPins = placed.map((pin) => ({ ...pin, name: ownPinName(pin) }));
  const ownShown = !bare && (ownPinsFocused || !hiddenCategoryIds.includes(OWN_PINS.id));
  const focusIds = focused?.map(({ id }) => id);
  const everyCategoryId = catalog.markerCategories().map(({ id }) => id);
  return (
    <WorldMap
      testID="map"
      extent={catalog.map}
      background={catalog.game.mapBackground}
      pictures={pictures}
      labels={catalog.mapLabels}
      pins={catalog.markers}
      lookOf={(pin) => catalog.markerCategory(pin.categoryId)}
      extraPins={ownShown ? ownPins : ownPins.filter(({ id }) => id === selectedId)}
      selectedId={selectedId}
      pinStyle={pinStyle}
      markerScale={markerScale}
      hiddenCategoryIds={bare ? everyCategoryId : hiddenCategoryIds}
      hideFound={hideFound}
      found={found}
      focusIds={bare ? undefined : focusIds}
      initialView={initialView}
      {...rest}
    />
  );
}
