import type { SharedValue } from 'react-native-reanimated';

import type { Point } from '@/lib/geometry';

import type { Stage } from '../camera/projection';
import type { Rig } from '../camera/rig';
import type { Camera } from '../types';

/** From the first finger down to the last one up. */
export interface Touch {
  phase: 'still' | 'held' | 'dragging' | 'tapped';
  /** What it began as: a new touch, the second half of a double tap, or the catch of a glide. */
  role: 'first' | 'second' | 'catch';
  /** The middle of the fingers when the last of them landed. */
  origin: Point;
  mostFingers: number;
  fingers: Point[];
  /** Where the fingers were when the camera last caught up with them. */
  followed: Point[];
  /** Runs while they move, and is unset once they rest. */
  restTimer?: ReturnType<typeof setTimeout>;
  /** When the number of fingers last changed to anything but none, or the tap ended. */
  changedAt: number;
}

export interface Press {
  kind: 'tap' | 'secondTouch' | 'long';
  spot: Point;
  camera: Camera;
}

/** All that the UI thread needs to answer a touch. It is copied there, so it holds no pins. */
export interface Surface {
  rig: Rig;
  stage: Stage;
  touch: SharedValue<Touch | null>;
  onPress(press: Press): void;
}
