// A browser sends a pointer event for each finger, and then one touch event for them all. Waiting
// for an animation frame instead would make it run an empty frame after each real one.
export function afterAllFingers(work: () => void) {
  window.addEventListener('touchmove', work, { once: true, capture: true, passive: true });
}
