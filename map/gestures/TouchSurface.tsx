import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { mapGesture } from './mapGesture';
import type { Surface, Touch } from './types';

interface Props extends Omit<Surface, 'touch'> {
  testID: string;
  children: ReactNode;
}

/** Takes the map's touches. It holds no state, since each render sets the gesture up again. */
export function TouchSurface({ testID, rig, stage, onPress, children }: Props) {
  const touch = useSharedValue<Touch | null>(null);
  return (
    <GestureDetector gesture={mapGesture({ rig, stage, touch, onPress }, testID)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </GestureDetector>
  );
}
