const SLICE_MS = 12;

/** Cuts long work into slices, between which taps are answered and frames are drawn. */
export function createPace() {
  let sliceStart = Date.now();
  return {
    isDue: () => Date.now() - sliceStart >= SLICE_MS,
    async rest() {
      await new Promise((resolve) => setTimeout(resolve));
      sliceStart = Date.now();
    },
  };
}
