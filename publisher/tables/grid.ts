import { formatCount } from '@/lib/format';

import { Refusal, type Place } from '../problems';

/** One file's table, before its columns mean anything. */
export interface Grid {
  headers: string[];
  headerRow?: number;
  rows: { number: number; cells: unknown[] }[];
  /** Set where cells were typed as text. JSON says for itself what is a number. */
  delimiter?: string;
  /** A bundle's unknown fields are ignored, as in the app. */
  isBundle?: boolean;
  /** `excerpt` narrows the place down within a long cell. */
  placeOf(row?: number, column?: string, excerpt?: string): Place;
}

export const isBlank = (cell: unknown) => cell === undefined || cell === null || cell === '';

/** More rows than this cannot fit in a bundle, and reading them all would only delay saying so. */
const MOST_ROWS = 1_000_000;

export function countRows(count: number) {
  if (count <= MOST_ROWS) return count;
  throw new Refusal(`The source has over ${formatCount(MOST_ROWS)} rows: too many for the app.`);
}
