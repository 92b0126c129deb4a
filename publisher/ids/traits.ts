import memoize from 'lodash/memoize';

import { groupBy } from '@/lib/collections';
import { fold } from '@/lib/search';

import { shortHash } from '../files';
import type { SourceTable } from '../tables/columns';
import type { SourceRow } from '../tables/row';
import type { Traits } from './lock';

export interface Unidentified extends Pick<Traits, 'name' | 'within' | 'at' | 'step'> {
  row: SourceRow;
  /** The cells that describe it, by which it is known even under a new name. */
  details?(): unknown[];
  /** The lesser cells, which tell it from a row that is otherwise its twin. */
  rest?(): unknown[];
}

function repeatedNames(rows: { name: string }[]) {
  const named = groupBy(rows, ({ name }) => fold(name));
  return [...named].flatMap(([name, namesakes]) => (namesakes.length > 1 ? name : []));
}

/** Reads what the lock keeps of each of a table's rows. */
export function traitsReader(table: SourceTable, rows: Unidentified[], records: Traits[]) {
  const hashOf = memoize((text: string) => shortHash(text).slice(0, 8));
  const hashOfAny = (cells: unknown[] = []) => {
    const text = cells.join('\n').trim();
    return text ? hashOf(text) : undefined;
  };
  // Markers have their places to tell namesakes apart by, and objectives their steps.
  const needsParts = table !== 'markers' && table !== 'objectives';
  const repeated = new Set(needsParts ? [rows, records].flatMap(repeatedNames) : []);

  return ({ row, name, within, details, rest, at, step }: Unidentified): Traits => {
    const filled = at ? undefined : row.filledCells();
    const parts = needsParts && repeated.has(fold(name)) ? filled : undefined;
    return {
      name,
      within,
      details: hashOfAny(details?.()),
      cells: filled && hashOf(JSON.stringify(filled)),
      at,
      rest: hashOfAny(rest?.()),
      parts: parts?.map((cell) => hashOf(JSON.stringify(cell))).join(' '),
      step,
    };
  };
}
