/**
 * A seat is one mounted view. A mark that comes into view takes over the seat of one that has left,
 * since changing a view costs less than mounting one.
 */
import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import partition from 'lodash/partition';
import times from 'lodash/times';

import type { Mark } from './marks';

type Seats = readonly (Mark | undefined)[];

/** Seats that fade in together and share one animated style. */
export interface Row {
  seats: Seats;
  /** How many times it has faded in. */
  fades: number;
}

/** Reanimated applies a shared style to all its views again when one mounts, so rows are short. */
const ROW_LENGTH = 15;

export const seatedMarks = (rows: readonly Row[]) => compact(rows.flatMap(({ seats }) => seats));

/** Each mark takes its own seat, or else one of its colour, or else one in use, or else any. */
function fill(before: Seats, marks: readonly Mark[]): Seats {
  const standing = new Map(marks.map((mark) => [mark.id, mark]));
  const seat = (mark?: Mark) => (mark && standing.delete(mark.id) ? mark : undefined);
  const seatAny = () => seat(standing.values().next().value);
  const lookalike = (left?: Mark) =>
    [...standing.values()].find(({ colour }) => colour === left?.colour);

  const seats = before
    .map((held) => seat(held && standing.get(held.id)))
    .map((mark, n) => mark ?? seat(lookalike(before[n])))
    .map((mark, n) => mark ?? (before[n] && seatAny()))
    .map((mark) => mark ?? seatAny());
  return [...seats, ...standing.values()];
}

/** With `keepOthers`, marks that are no longer needed stay until their seats are wanted. */
export function reseat(rows: readonly Row[], marks: readonly Mark[], keepOthers: boolean): Row[] {
  const before = rows.flatMap(({ seats }) => times(ROW_LENGTH, (n) => seats[n]));
  const after = fill(before, marks).map((mark, n) => mark ?? (keepOthers ? before[n] : undefined));
  return chunk(after, ROW_LENGTH).map((seats, n) => ({ seats, fades: rows[n]?.fades ?? 0 }));
}

/** After a zoom, marks that were already drawn gather in the first rows, and the other rows fade in. */
export function regroup(rows: readonly Row[], marks: readonly Mark[]): Row[] {
  const drawn = new Set(seatedMarks(rows).map(({ id }) => id));
  const [staying, arriving] = partition(marks, ({ id }) => drawn.has(id));
  const steadyRows = Math.ceil(staying.length / ROW_LENGTH);
  return [
    ...reseat(rows.slice(0, steadyRows), staying, false),
    ...reseat(
      rows.slice(steadyRows, steadyRows + Math.ceil(arriving.length / ROW_LENGTH)),
      arriving,
      false,
    ).map(({ seats, fades }) => ({ seats, fades: fades + 1 })),
  ];
}
