import { useEffect, useMemo, useState } from 'react';
import { PixelRatio } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PictureSource } from '@/lib/pictures';

import type { Frame } from '../camera/projection';
import type { Rig } from '../camera/rig';
import { encloses } from '../plane';
import { passingRange, tileRange, type TileRange } from './coverage';
import { createTileSet, type ShownTile } from './tileSet';

/** The tiles to mount, following the camera. Failed ones are tried again wherever it next rests. */
export function useTiles(
  { camera, zooming, lastRest }: Rig,
  frame: Frame,
  pictures: PictureSource,
) {
  const [shown, setShown] = useState<ShownTile[]>([]);
  const tileSet = useMemo(() => createTileSet(pictures, setShown), [pictures]);
  const { show, retry, clear } = tileSet;
  const reported = useSharedValue<TileRange | null>(null);
  const pixelRatio = PixelRatio.get();

  useEffect(() => clear, [clear]);
  useEffect(() => {
    show(tileRange(camera.get(), frame, pixelRatio));
    reported.set(null);
  }, [show, camera, frame, pixelRatio, reported]);

  useAnimatedReaction(
    () => ({ now: camera.get(), midZoom: zooming.get() }),
    ({ now, midZoom }) => {
      const last = reported.get();
      const range =
        last && midZoom ? passingRange(now, frame, last) : tileRange(now, frame, pixelRatio);
      if (last?.z === range.z && last.passing === range.passing && encloses(last, range)) return;
      reported.set(range);
      scheduleOnRN(show, range);
    },
  );
  useAnimatedReaction(
    () => lastRest.get(),
    () => scheduleOnRN(retry),
  );
  return { tileSet, shown };
}
