import once from 'lodash/once';

import { groupBy, indexBy } from '@/lib/collections';
import { someOf } from '@/lib/format';
import { fold } from '@/lib/search';

import { quote } from '../problems';
import { suggester } from '../suggest';
import { listOf } from '../tables/lists';
import type { SourceRow } from '../tables/row';

interface Named {
  id: string;
  name: string;
}

/**
 * Follows references into one table: by id, or else by a name that only one row has. One that
 * leads nowhere is reported and kept as written, since the app knows how to show those.
 */
export function createLookup(noun: string, rows: Named[], isComplete: boolean) {
  const byId = once(() => indexBy(rows, ({ id }) => id));
  const byName = once(() => groupBy(rows, ({ name }) => name));
  const byFoldedName = once(() => groupBy(rows, ({ name }) => fold(name)));
  const suggest = suggester(() => [...byName().keys(), ...byId().keys()]);
  const suggestId = suggester(() => byId().keys());

  function find(text: string): Named[] {
    const row = byId().get(text);
    return row ? [row] : (byName().get(text) ?? byFoldedName().get(fold(text)) ?? []);
  }
  const has = (text: string) => find(text).length > 0;

  function resolve(row: SourceRow, field: string, text: string) {
    const found = text ? find(text) : [];
    if (found.length > 1) {
      const ids = someOf(found.slice(0, 4).map(({ id }) => id));
      const advice = `Use one of their ids: ${ids}${found.length > 4 ? ', …' : '.'}`;
      row.error(field, `More than one ${noun} is called ${quote(text)}. ${advice}`, text);
    } else if (text && found.length === 0 && isComplete) {
      const isList = text.includes(',') && text.split(',').some((part) => has(part.trim()));
      const hint = suggest(text) || (isList ? ' A list is separated by semicolons.' : '');
      row.missing(field, `There is no ${noun} ${quote(text)}.${hint}`, text);
    }
    return found[0]?.id ?? text;
  }

  return {
    has,
    resolve,
    required: (row: SourceRow, field: string) => resolve(row, field, row.required(field)),
    optional: (row: SourceRow, field: string) => resolve(row, field, row.text(field)) || undefined,
    list: (row: SourceRow, field: string) =>
      listOf(row, field, has).map((item) => resolve(row, field, row.optional(field, item) ?? '')),

    /** For links, which the app follows by id alone. */
    expectId(row: SourceRow, field: string, id: string, link: string) {
      if (byId().has(id) || !isComplete) return;
      const hint = suggestId(find(id)[0]?.id ?? id);
      row.missing(field, `A link leads to no ${noun}: none has the id ${quote(id)}.${hint}`, link);
    },
  };
}

export type Lookup = ReturnType<typeof createLookup>;
