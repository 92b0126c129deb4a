import { useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PictureSource } from '@/lib/pictures';

import type { Rig } from '../camera/rig';
import { createTileSet, type ShownTile } from './tileSet';

/** The tiles to mount. Failed ones are tried again wherever the camera next rests. */
export function useTiles({ lastRest }: Rig, pictures: PictureSource) {
  const [shown, setShown] = useState<ShownTile[]>([]);
  const tileSet = useMemo(() => createTileSet(pictures, setShown), [pictures]);
  const { retry, clear } = tileSet;

  useEffect(() => clear, [clear]);
  useAnimatedReaction(
    () => lastRest.get(),
    () => scheduleOnRN(retry),
  );
  return { tileSet, shown };
}
