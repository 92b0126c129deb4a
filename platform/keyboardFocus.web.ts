import noop from 'lodash/noop';
import type { View } from 'react-native';

const PRESSED_BY_SPACE = '[role=checkbox], [role=radio], [role=tab]';
const TAB_STOPS = '[tabindex="0"], input, textarea';

let byKeyboard = false;

export function enableKeyboard() {
  document.addEventListener('pointerdown', () => (byKeyboard = false), { capture: true });
  document.addEventListener('keydown', () => (byKeyboard = true), { capture: true });
  document.addEventListener('keydown', (event) => {
    const control = event.target as HTMLElement;
    if (event.key !== ' ' || !control.matches(PRESSED_BY_SPACE)) return;
    event.preventDefault();
    if (!event.repeat) control.click();
  });
}

export function takeFocus(view: View | null, modal: boolean) {
  const sheet = view as unknown as HTMLElement;
  const opener = document.activeElement as HTMLElement;
  if (!modal && !byKeyboard) return noop;

  const wrapRound = (event: KeyboardEvent) => {
    if (!modal || event.key !== 'Tab') return;
    const stops = Array.from(sheet.querySelectorAll<HTMLElement>(TAB_STOPS));
    const ends = event.shiftKey ? [sheet, stops[0]] : [stops.at(-1)];
    if (!ends.includes(event.target as HTMLElement)) return;
    event.preventDefault();
    stops.at(event.shiftKey ? -1 : 0)?.focus();
  };
  sheet.addEventListener('keydown', wrapRound);
  sheet.tabIndex = -1;
  if (!sheet.contains(opener)) sheet.focus({ preventScroll: true });

  return () => {
    sheet.removeEventListener('keydown', wrapRound);
    const dropped = document.activeElement === document.body;
    // Back in a text field, the focus would raise a phone's keyboard.
    if (dropped && !opener.matches('input')) opener.focus({ preventScroll: true });
  };
}
