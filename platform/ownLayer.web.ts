// Chromium sorts the whole page into layers again whenever one moves, unless an animation might be
// moving it. This one waits for ever to begin, and keeps its element in memory until it is cancelled.
export function giveOwnLayer(element: HTMLElement) {
  element.style.willChange = 'transform';
  const waiting = element.animate({ transform: ['none', 'none'] }, { delay: 1000, duration: 1 });
  waiting.pause();
  return () => waiting.cancel();
}
