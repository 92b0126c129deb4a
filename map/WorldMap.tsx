import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/components/ui';

import { useRig } from './camera/useRig';
import { TouchSurface } from './gestures/TouchSurface';
import type { Press, Surface } from './gestures/types';
import { useWheelAndKeys } from './gestures/useWheelAndKeys';
import { pinRoom } from './pins/shapes';
import { Scene } from './Scene';
import type { WorldMapProps } from './types';
import { useStableCallback } from './useStableCallback';
import { World } from './World';

/** A tiled map with clustered pins. The Map tab and every mini-map are this. */
export function WorldMap({ ref, testID = 'map', style, background, ...props }: WorldMapProps) {
  const { colours } = useTheme();
  const view = useRef<View>(null);
  const room = pinRoom(props.pinStyle ?? 'pin', props.markerScale ?? 1);
  const { rig, stage, move, onLayout } = useRig(ref, props, room);
  useWheelAndKeys(view, move);
  const answer = useRef<Surface['onPress']>(null);
  const onPress = useStableCallback((press: Press) => answer.current?.(press));

  return (
    <View
      ref={view}
      testID={testID}
      role="group"
      aria-label="World map"
      onLayout={onLayout}
      style={[styles.view, { backgroundColor: background ?? colours.parchmentEdge }, style]}
    >
      {rig && stage && (
        <TouchSurface testID={testID} rig={rig} stage={stage} onPress={onPress}>
          <World rig={rig} frame={stage}>
            <Scene {...props} answerRef={answer} rig={rig} stage={stage} move={move} />
          </World>
        </TouchSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ view: { flexGrow: 1, overflow: 'hidden' } });
