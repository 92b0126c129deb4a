import noop from 'lodash/noop';
import type { View } from 'react-native';

export interface DesktopListeners {
  /** Zoom levels to add, and where the pointer is in the view. */
  onWheel(levels: number, spot: { x: number; y: number }): void;
  /** Returns whether the key was used. */
  onKey(key: string): boolean;
}

/** Hands a view the wheel and the keyboard until the result is called. A phone has neither. */
export function watchDesktopInput(_view: View | null, _listeners: DesktopListeners): () => void {
  return noop;
}
