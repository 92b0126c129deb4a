import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import type { Move } from './camera/aim';
import { scaleAt, type Stage } from './camera/projection';
import type { Rig } from './camera/rig';
import { useRegion } from './camera/useRegion';
import { mapGesture } from './gestures/mapGesture';
import type { Touch } from './gestures/types';
import { usePresses } from './gestures/usePresses';
import { PlaceLabels } from './labels/PlaceLabels';
import { PinLayer } from './pins/PinLayer';
import { useArrangement } from './pins/useArrangement';
import { TileLayer } from './tiles/TileLayer';
import type { WorldMapProps } from './types';
import { World } from './World';

interface Props extends WorldMapProps {
  testID: string;
  rig: Rig;
  stage: Stage;
  move(wish: Move): void;
}

/** The map once its size is known: the surface that takes touches, and all that is drawn. */
export function Scene(props: Props) {
  const { testID, rig, stage, extent, pictures } = props;
  const { camera } = rig;
  const scale = useDerivedValue(() => scaleAt(camera.get().zoom, extent));
  const region = useRegion(rig, stage);
  const arrangement = useArrangement(props, region);
  const { pinStyle, markerScale } = arrangement.cast;
  const { onPress, onActivate, onReach } = usePresses(props, arrangement);
  const touch = useSharedValue<Touch | null>(null);
  const forPins = { scale, pinStyle, markerScale, onActivate, onReach };

  return (
    <GestureDetector gesture={mapGesture({ rig, stage, touch, onPress }, testID)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <World camera={camera} scale={scale} frame={stage}>
          <TileLayer rig={rig} frame={stage} pictures={pictures} />
          <PlaceLabels labels={arrangement.labels} scale={scale} />
          <PinLayer rows={arrangement.rows} {...forPins} />
          <PinLayer rows={arrangement.focusedRows} {...forPins} />
        </World>
      </View>
    </GestureDetector>
  );
}
