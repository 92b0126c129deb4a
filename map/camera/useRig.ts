import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type Ref } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { clampToMap, type MapExtent, type Point } from '@/lib/geometry';

import { boxAround, type Size } from '../plane';
import type { Camera, InitialView, Insets, WorldMapHandle, WorldMapProps } from '../types';
import { useStableCallback } from '../useStableCallback';
import { aim, overview, type Move } from './aim';
import { clampCamera } from './limits';
import type { Stage } from './projection';
import { createRig, halt, perform, type Rig } from './rig';

type Options = Pick<WorldMapProps, 'extent' | 'insets' | 'initialView' | 'zoomLimit' | 'onSettle'>;

const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

function fitting(points: readonly Point[], map: MapExtent): Move {
  const onMap = points.map((point) => clampToMap(point, map));
  return { kind: 'fit', box: boxAround(onMap), first: onMap[0]! };
}

function openingCamera(view: InitialView | undefined, stage: Stage): Camera {
  if (view && 'camera' in view) return clampCamera(view.camera, stage);
  const whole = overview(stage);
  return view?.fit.length ? aim(fitting(view.fit, stage.map), whole, stage) : whole;
}

/**
 * Sets the camera up at the first layout and serves the map's handle. `pinRoom` is how far a pin
 * reaches from its point, which must be clear of the controls as well.
 */
export function useRig(ref: Ref<WorldMapHandle> | undefined, options: Options, pinRoom: Insets) {
  const { extent: map, insets = NO_INSETS, initialView, zoomLimit = Infinity } = options;
  const reducedMotion = useReducedMotion();
  const onSettle = useStableCallback(options.onSettle);
  const [view, setView] = useState<{ rig: Rig; size: Size }>();
  // Moves can be asked for between a layout and the render that follows it.
  const newestView = useRef(view);
  const earlyMoves = useRef<{ wish: Move; covered?: Insets }[]>([]);

  const stageOf = (size: Size, covered: Insets = insets): Stage => ({
    ...size,
    map,
    zoomLimit: Math.min(zoomLimit, map.maxZoom),
    insets: {
      top: covered.top + pinRoom.top,
      right: covered.right + pinRoom.right,
      bottom: covered.bottom + pinRoom.bottom,
      left: covered.left + pinRoom.left,
    },
  });

  function move(wish: Move, covered?: Insets) {
    const laidOut = newestView.current;
    if (laidOut) scheduleOnUI(perform, laidOut.rig, wish, stageOf(laidOut.size, covered));
    else earlyMoves.current.push({ wish, covered });
  }

  function open(size: Size): Rig {
    const camera = earlyMoves.current.reduce(
      (from, { wish, covered }) => aim(wish, from, stageOf(size, covered)),
      openingCamera(initialView, stageOf(size)),
    );
    if (earlyMoves.current.length > 0) onSettle(camera);
    return createRig(camera, reducedMotion, onSettle);
  }

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const size = { width: nativeEvent.layout.width, height: nativeEvent.layout.height };
    // A browser gives a hidden screen no size.
    if (size.width === 0 || size.height === 0) return;
    newestView.current = { rig: newestView.current?.rig ?? open(size), size };
    setView(newestView.current);
  }

  useImperativeHandle(ref, () => ({
    flyTo: (point, zoom, covered) =>
      move({ kind: 'centre', point: clampToMap(point, map), zoom }, covered),
    fit: (points, covered) => points.length > 0 && move(fitting(points, map), covered),
    reveal: (point, covered) => move({ kind: 'reveal', point: clampToMap(point, map) }, covered),
    zoomBy: (levels) => move({ kind: 'zoom', levels }),
    camera: () =>
      newestView.current?.rig.camera.get() ?? { x: map.width / 2, y: map.height / 2, zoom: 0 },
  }));

  // An update of the content can bring a smaller map.
  const keepOnMap = useEffectEvent(() => view && move({ kind: 'pan', by: { x: 0, y: 0 } }));
  useEffect(() => keepOnMap(), [map]);

  const rig = view?.rig;
  useEffect(() => rig && (() => scheduleOnUI(halt, rig)), [rig]);

  return { rig, stage: view && stageOf(view.size), move, onLayout };
}
