import type { Marker } from '@/lib/schema';
import type { OwnPin } from '@/store/pins';

import { CategorySheet } from './categories/CategorySheet';
import { MarkerSheet } from './marker/MarkerSheet';
import { StackSheet } from './marker/StackSheet';
import type { Overlay } from './overlay';
import { OwnPinSheet } from './ownPins/OwnPinSheet';
import { SettingsSheet } from './settings/SettingsSheet';
import type { OverlayActions } from './useOverlays';

interface Props {
  overlay: Overlay | undefined;
  marker: Marker | undefined;
  ownPin: OwnPin | undefined;
  overlays: OverlayActions;
}

export function MapSheets({ overlay, marker, ownPin, overlays }: Props) {
  return (
    <>
      <MarkerSheet
        marker={marker}
        arrival={overlay?.kind === 'marker' ? overlay : undefined}
        overlays={overlays}
      />
      <StackSheet ids={overlay?.kind === 'stack' ? overlay.ids : undefined} overlays={overlays} />
      <OwnPinSheet
        pin={ownPin}
        mode={overlay?.kind === 'ownPin' ? overlay.mode : undefined}
        overlays={overlays}
      />
      <CategorySheet open={overlay?.kind === 'categories'} onClose={overlays.close} />
      <SettingsSheet open={overlay?.kind === 'settings'} onClose={overlays.close} />
    </>
  );
}
