// Chromium sorts the whole page into layers again whenever one moves, unless an animation might be
// moving it. This one waits for ever to begin.
export function giveOwnLayer(element: HTMLElement | null) {
  if (!element) return;
  element.style.willChange = 'transform';
  element.animate({ transform: ['none', 'none'] }, { delay: 1000, duration: 1 }).pause();
}
