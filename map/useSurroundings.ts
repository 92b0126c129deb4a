import { useEffect, useEffectEvent, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Frame } from './camera/projection';
import type { Region } from './camera/region';
import type { Rig } from './camera/rig';
import { passingSurroundings, surroundingsOf, type Surroundings } from './surroundings';
import { tileRange, type TileRange } from './tiles/coverage';

/** Renders its caller when a pan leaves the region, and once at the end of a zoom. */
export function useSurroundings(
  { camera, zooming, opening }: Rig,
  frame: Frame,
  showTiles: (range: TileRange) => void,
): Region {
  const pixelRatio = PixelRatio.get();
  const [first] = useState(() => surroundingsOf(opening, frame, pixelRatio));
  const [region, setRegion] = useState(first.region);
  const reported = useSharedValue(first);

  const follow = (next: Surroundings) => {
    if (!next.tiles.passing) setRegion(next.region);
    showTiles(next.tiles);
  };
  useAnimatedReaction(
    () => ({ now: camera.get(), midZoom: zooming.get() }),
    ({ now, midZoom }) => {
      const last = reported.get();
      const next = midZoom
        ? passingSurroundings(now, frame, last)
        : surroundingsOf(now, frame, pixelRatio, last);
      if (next === last) return;
      reported.set(next);
      scheduleOnRN(follow, next);
    },
  );

  // At the start, and when an update of the content brings another map.
  const { map } = frame;
  const showAfresh = useEffectEvent(() => showTiles(tileRange(region, map, pixelRatio)));
  useEffect(() => showAfresh(), [showTiles, map]);
  return region;
}
