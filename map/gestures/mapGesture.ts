import { Gesture } from 'react-native-gesture-handler';

import { fingersLanded, fingersLifted, fingersMoved, touchEnded } from './touch';
import type { Surface } from './types';

/** It claims the touch at the first movement, before a scroll view round the map can. */
export function mapGesture(surface: Surface, testID: string) {
  return Gesture.Pan()
    .withTestId(testID)
    .minDistance(0)
    .onTouchesDown(({ allTouches, changedTouches }) => {
      'worklet';
      fingersLanded(surface, allTouches, changedTouches.length);
    })
    .onTouchesMove(({ allTouches }) => {
      'worklet';
      fingersMoved(surface, allTouches);
    })
    .onTouchesUp(({ allTouches, changedTouches }) => {
      'worklet';
      // On every platform, `allTouches` still holds the fingers that have just lifted.
      const remaining = allTouches.filter(({ id }) => changedTouches.every((up) => up.id !== id));
      fingersLifted(surface, remaining);
    })
    .onFinalize(({ velocityX, velocityY }, completed) => {
      'worklet';
      touchEnded(surface, completed ? { x: velocityX, y: velocityY } : undefined);
    });
}
