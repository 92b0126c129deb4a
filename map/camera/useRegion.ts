import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { encloses } from '../plane';
import type { Frame } from './projection';
import { regionOf, type Region } from './region';
import type { Rig } from './rig';

/** Renders its caller when a cell enters the view, and once at the end of a zoom. */
export function useRegion({ camera, zooming, opening }: Rig, frame: Frame): Region {
  const [region, setRegion] = useState(() => regionOf(opening, frame));
  const reported = useSharedValue(region);

  useAnimatedReaction(
    () => (zooming.get() ? undefined : regionOf(camera.get(), frame)),
    (next) => {
      const last = reported.get();
      if (!next || (next.zoom === last.zoom && encloses(last, next))) return;
      reported.set(next);
      scheduleOnRN(setRegion, next);
    },
  );
  return region;
}
