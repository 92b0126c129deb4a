export const TURN = Math.PI * 2;

export function lerp(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** Eases from 0 at `from` to 1 at `to`, which may be the smaller of the two. */
export function ramp(value: number, from: number, to: number): number {
  const share = (value - from) / (to - from);
  if (share <= 0) return 0;
  return share >= 1 ? 1 : share * share * (3 - 2 * share);
}
