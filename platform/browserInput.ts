import noop from 'lodash/noop';
import type { View } from 'react-native';

export interface BrowserListeners {
  /** Zoom levels to add, and where the pointer is in the view. */
  onWheel(levels: number, spot: { x: number; y: number }): void;
  /** Returns whether the key was used. */
  onKey(key: string): boolean;
}

/** In a browser, gives a view its wheel, keys and touches to itself until the result is called. */
export function takeBrowserInput(_view: View | null, _listeners: BrowserListeners): () => void {
  return noop;
}
