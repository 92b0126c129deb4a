import type { View } from 'react-native';

import type { BrowserListeners } from './browserInput';

const PIXELS_PER_LEVEL = { wheel: 200, trackpadPinch: 70 };
const PIXELS_PER_LINE = 33;

export function takeBrowserInput(view: View | null, { onWheel, onKey }: BrowserListeners) {
  const element = view as unknown as HTMLElement;
  // With `hidden`, tabbing to something outside the view would scroll the view's contents.
  element.style.overflow = 'clip';
  element.tabIndex = 0;

  const turn = (event: WheelEvent) => {
    event.preventDefault();
    const pixels = event.deltaY * (event.deltaMode === event.DOM_DELTA_PIXEL ? 1 : PIXELS_PER_LINE);
    const levels = -pixels / PIXELS_PER_LEVEL[event.ctrlKey ? 'trackpadPinch' : 'wheel'];
    const { left, top } = element.getBoundingClientRect();
    onWheel(levels, { x: event.clientX - left, y: event.clientY - top });
  };
  const press = (event: KeyboardEvent) => {
    const isShortcut = event.ctrlKey || event.metaKey || event.altKey;
    if (!isShortcut && onKey(event.key)) event.preventDefault();
  };

  const watching = new AbortController();
  const { signal } = watching;
  element.addEventListener('wheel', turn, { passive: false, signal });
  element.addEventListener('keydown', press, { signal });
  // Nothing above the view has a use for its drags, yet React would work on each of their moves.
  const stop = (event: Event) => element.contains(event.target as Node) && event.stopPropagation();
  element.addEventListener('pointermove', stop, { signal });
  window.addEventListener('touchmove', stop, { capture: true, passive: true, signal });
  // Otherwise a click follows each tap, and lands on whatever the tap has opened.
  element.addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), {
    signal,
  });
  return () => watching.abort();
}
