/** Runs `work` once every finger of this move has been reported, which on a phone is at once. */
export function afterAllFingers(work: () => void) {
  'worklet';
  work();
}
