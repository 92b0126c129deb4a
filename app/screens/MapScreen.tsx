import { View } from 'react-native';

import { FocusBar } from '@/components/map/controls/FocusBar';
import { SideButtons } from '@/components/map/controls/SideButtons';
import { StepsTray } from '@/components/map/controls/StepsTray';
import { TopControls } from '@/components/map/controls/TopControls';
import { useControlInsets } from '@/components/map/controls/useControlInsets';
import { GatherTray } from '@/components/map/gather/GatherTray';
import { MapSheets } from '@/components/map/MapSheets';
import { PlayerMap } from '@/components/map/PlayerMap';
import { useMapRoute } from '@/components/map/useMapRoute';
import { useOverlays } from '@/components/map/useOverlays';
import { useMapTouches } from '@/components/map/useMapTouches';
import { useRequestedView } from '@/components/map/useRequestedView';
import { layout } from '@/components/ui';
import { useMapFocus } from '@/hooks/useMapFocus';

export function MapScreen() {
  const { request, ask, goBack, underAnotherMap } = useMapRoute();
  const focus = useMapFocus(request);
  // "Next steps" has a chip of its own, which names it and clears it.
  const namedFocus = request.steps ? undefined : focus;
  const places = focus?.ownPins ?? focus?.markers ?? [];
  const controls = useControlInsets({
    focusBar: Boolean(namedFocus),
    tray: Boolean(request.plan ?? request.steps),
    sideButtons: places.length > 1 && request.x === undefined,
  });
  const { map, overlay, marker, ownPin, insets, overlays } = useOverlays(request, controls);
  const view = useRequestedView(map, request, places, controls);
  const moving = overlay?.kind === 'ownPin' && overlay.mode === 'move' ? overlay : undefined;
  const selectedId = (marker ?? ownPin)?.id;
  const touches = useMapTouches(overlays, moving);

  return (
    <View style={layout.fill}>
      {!underAnotherMap && (
        <PlayerMap
          ref={map}
          insets={insets}
          firstView={view.firstView}
          focused={focus?.markers}
          ownPinsFocused={request.pins}
          selectedId={selectedId}
          bare={Boolean(moving)}
          onSettle={(camera) => {
            overlays.land();
            view.rest(camera);
          }}
          {...touches}
        />
      )}
      <SideButtons map={map} bottom={controls.bottom} onDropPin={touches.onLongPress} />
      {request.plan && !moving && <GatherTray onGo={overlays.flyToNearest} />}
      {request.steps && !moving && <StepsTray onGo={overlays.flyToNearest} />}
      <TopControls
        searching={overlay?.kind === 'search'}
        moving={moving}
        showingSteps={Boolean(request.steps)}
        overlays={overlays}
        onAsk={ask}
        onBack={goBack}
      >
        {namedFocus && !selectedId && (
          <FocusBar focus={namedFocus} request={request} onClear={() => ask({})} />
        )}
      </TopControls>
      <MapSheets overlay={overlay} marker={marker} ownPin={ownPin} overlays={overlays} />
    </View>
  );
}
