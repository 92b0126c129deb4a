import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { CLOSE_UP_ZOOM } from '@/constants/map';
import { useCatalog } from '@/hooks/useCatalog';
import { useFoundMarks } from '@/hooks/useFound';
import { useAppSelector } from '@/hooks/useStore';
import { nearestWorthVisiting } from '@/lib/places/nearest';
import type { MapRequest } from '@/lib/routes';
import type { Marker } from '@/lib/schema';
import type { Insets, WorldMapHandle } from '@/map/types';
import { selectPins } from '@/store/pins';

import { isSelection, type Overlay, type Selection } from './overlay';

/** What lies over the map, and a camera that keeps the selected pin clear of it. */
export function useOverlays(request: MapRequest, controls: Insets) {
  const catalog = useCatalog();
  const found = useFoundMarks();
  const ownPins = useAppSelector(selectPins);
  const map = useRef<WorldMapHandle>(null);
  const flight = useRef<{ zoom?: number }>(undefined);
  const [overlay, setOverlay] = useState<Overlay>();
  const [sheetHeight, setSheetHeight] = useState(0);

  // A new request starts on a clear map.
  const [lastRequest, setLastRequest] = useState(request);
  if (lastRequest !== request) {
    setLastRequest(request);
    setOverlay(undefined);
  }

  const selection = isSelection(overlay) ? overlay : undefined;
  const marker = selection?.kind === 'marker' ? catalog.marker(selection.id) : undefined;
  const ownPin = ownPins.find(({ id }) => selection?.kind === 'ownPin' && id === selection.id);
  const selected = marker ?? ownPin;
  // An update or another playthrough can take away what was selected.
  const stackIsGone = overlay?.kind === 'stack' && !overlay.ids.some(catalog.marker);
  if ((selection && !selected) || stackIsGone) setOverlay(undefined);
  if (!selected && sheetHeight > 0) setSheetHeight(0);

  const insets = selected
    ? { ...controls, right: 0, bottom: Math.max(controls.bottom, sheetHeight) }
    : controls;

  // Runs again once the sheet has been measured, which is a moment after the selection.
  const keepInSight = useEffectEvent(() => {
    if (!selected) return;
    if (flight.current) map.current?.flyTo(selected, flight.current.zoom, insets);
    else map.current?.reveal(selected, insets);
  });
  useEffect(() => keepInSight(), [selection, sheetHeight]);

  const show = (next?: Overlay) => {
    if (next?.kind !== 'search') Keyboard.dismiss();
    flight.current = undefined;
    setOverlay(next);
  };
  const flyTo = (next: Selection, zoom?: number) => {
    show(next);
    flight.current = { zoom };
  };
  const overlays = {
    show,
    close: () => show(),
    flyTo,
    flyToNearest(markers: readonly Marker[]) {
      const goal = map.current && nearestWorthVisiting(markers, map.current.camera(), found.has);
      if (goal) flyTo({ kind: 'marker', id: goal.id }, CLOSE_UP_ZOOM);
    },
    land: () => void (flight.current = undefined),
    setSheetHeight,
  };
  return { map, overlay, marker, ownPin, insets, overlays };
}

export type OverlayActions = ReturnType<typeof useOverlays>['overlays'];
