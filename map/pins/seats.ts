import { PIN_BUDGET } from '../clusters/spacing';
import type { Mark } from './marks';

/** Each seat is one mounted view. An empty one is `undefined`. */
export type Seats = readonly (Mark | undefined)[];

/**
 * Gives each mark a seat: the one it has, or else one whose mark is no longer needed, since changing
 * a view costs far less than mounting one. In a pan, the marks left behind keep their seats until
 * those are wanted.
 */
export function reseat(seats: Seats, marks: readonly Mark[], panning: boolean): Seats {
  const standing = new Map(marks.map((mark) => [mark.id, mark]));
  const next = seats.map((seated) => {
    const mark = seated && standing.get(seated.id);
    if (mark) standing.delete(mark.id);
    return mark;
  });

  let seat = 0;
  for (const mark of standing.values()) {
    while (next[seat]) seat += 1;
    next[seat] = mark;
  }
  return panning ? next.map((mark, n) => mark ?? (n < PIN_BUDGET ? seats[n] : undefined)) : next;
}
