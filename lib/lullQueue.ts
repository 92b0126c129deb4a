const LULL_MS = 900;
const DRAG_MS = 3000;
const BREATH_MS = 40;

/** Runs chores one at a time, once nothing has happened for a moment. */
export function createLullQueue() {
  let waiting: (() => unknown)[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  const hold = () => clearTimeout(timer);
  function runAfter(delay: number) {
    hold();
    if (waiting.length === 0) return;
    timer = setTimeout(() => {
      waiting.shift()?.();
      runAfter(BREATH_MS);
    }, delay);
  }

  return {
    /** Replaces whatever was still waiting. */
    start(chores: typeof waiting) {
      waiting = chores;
      runAfter(LULL_MS);
    },
    hold,
    release: () => runAfter(LULL_MS),
    /** For a touch that a phone's map or list has taken over, and whose end is never reported. */
    releaseAfterDrag: () => runAfter(DRAG_MS + LULL_MS),
  };
}
