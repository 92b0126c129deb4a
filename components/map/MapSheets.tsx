import type { Marker } from '@/lib/schema';
import type { OwnPin } from '@/store/pins';

import { CategorySheet } from './categories/CategorySheet';
import { MarkerSheet } from './marker/MarkerSheet';
import { StackSheet } from './marker/StackSheet';
import type { Overlay } from './overlay';
import { OwnPinSheet } from './ownPins/OwnPinSheet';
import { SettingsSheet } from './settings/SettingsSheet';
import type { StageActions } from './useMapStage';

interface Props {
  overlay: Overlay | undefined;
  marker: Marker | undefined;
  ownPin: OwnPin | undefined;
  stage: StageActions;
}

export function MapSheets({ overlay, marker, ownPin, stage }: Props) {
  return (
    <>
      <MarkerSheet
        marker={marker}
        arrival={overlay?.kind === 'marker' ? overlay : undefined}
        stage={stage}
      />
      <StackSheet ids={overlay?.kind === 'stack' ? overlay.ids : undefined} stage={stage} />
      <OwnPinSheet
        pin={ownPin}
        mode={overlay?.kind === 'ownPin' ? overlay.mode : undefined}
        stage={stage}
      />
      <CategorySheet open={overlay?.kind === 'categories'} onClose={stage.close} />
      <SettingsSheet open={overlay?.kind === 'settings'} onClose={stage.close} />
    </>
  );
}
