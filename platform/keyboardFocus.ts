import noop from 'lodash/noop';
import type { View } from 'react-native';

// Phones do both of these by themselves.

/** Makes Space press a checkbox, a radio button or a tab, as it does a button. */
export function enableKeyboard() {}

/** Moves the focus into a sheet, and keeps it in a modal one. The result hands it back. */
export function takeFocus(_sheet: View | null, _modal: boolean): () => void {
  return noop;
}
