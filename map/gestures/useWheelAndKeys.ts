import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

import { takeBrowserInput } from '@/platform/browserInput';

import type { Move } from '../camera/aim';

const KEY_STEP = 96;

const KEY_MOVES = new Map<string, Move>([
  ['ArrowLeft', { kind: 'pan', by: { x: -KEY_STEP, y: 0 } }],
  ['ArrowRight', { kind: 'pan', by: { x: KEY_STEP, y: 0 } }],
  ['ArrowUp', { kind: 'pan', by: { x: 0, y: -KEY_STEP } }],
  ['ArrowDown', { kind: 'pan', by: { x: 0, y: KEY_STEP } }],
  ['+', { kind: 'zoom', levels: 1 }],
  ['=', { kind: 'zoom', levels: 1 }],
  ['-', { kind: 'zoom', levels: -1 }],
]);

/** The wheel zooms at the pointer; the arrow keys pan, and plus and minus zoom. */
export function useWheelAndKeys(view: RefObject<View | null>, move: (wish: Move) => void) {
  const onMove = useEffectEvent(move);
  useEffect(
    () =>
      takeBrowserInput(view.current, {
        onWheel: (levels, spot) => onMove({ kind: 'zoom', levels, spot }),
        onKey(key) {
          const wish = KEY_MOVES.get(key);
          if (wish) onMove(wish);
          return wish !== undefined;
        },
      }),
    [view],
  );
}
