import { useState } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Frame } from './projection';
import { regionOf, type Region } from './region';
import type { Rig } from './rig';

/** Renders its caller when a pan leaves the region, and once at the end of a zoom. */
export function useRegion({ camera, zooming, opening }: Rig, frame: Frame): Region {
  const [region, setRegion] = useState(() => regionOf(opening, frame));
  const reported = useSharedValue(region);

  useAnimatedReaction(
    () => (zooming.get() ? undefined : camera.get()),
    (steady) => {
      const next = steady && regionOf(steady, frame, reported.get());
      if (!next || next === reported.get()) return;
      reported.set(next);
      scheduleOnRN(setRegion, next);
    },
  );
  return region;
}
