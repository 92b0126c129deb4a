import mapValues from 'lodash/mapValues';
import sumBy from 'lodash/sumBy';

import { ContentError } from '@/lib/errors';
import { createPace } from '@/lib/pace';
import {
  CONTENT_FORMAT,
  CONTENT_TABLES,
  contentSchema,
  rowSchemas,
  type Content,
} from '@/lib/schema';

import { check, parseJson } from './checks';

const formatOnly = contentSchema.pick({ format: true }).loose();

/** Everything but the rows: the same fields, with each table empty. */
export const outlineOf = (content: object) =>
  mapValues(content, (value: unknown) => (Array.isArray(value) ? [] : value));

/** What `contentSchema.parse` would give, a row at a time so that the screen never freezes. */
export async function validate(text: string, onFraction: (done: number) => void): Promise<Content> {
  // The format comes first, since a newer one may have any shape.
  const raw = check(formatOnly, parseJson(text, 'badShape'), 'badShape');
  if ((raw.format ?? 1) > CONTENT_FORMAT) throw new ContentError('newerFormat');

  const content = check(contentSchema, outlineOf(raw), 'badShape');
  const rawRows = (table: string): unknown[] => (Array.isArray(raw[table]) ? raw[table] : []);
  const total = sumBy(CONTENT_TABLES, (table) => rawRows(table).length);
  const pace = createPace();
  let done = 0;

  for (const table of CONTENT_TABLES) {
    const rows: unknown[] = content[table] ?? [];
    for (const row of rawRows(table)) {
      rows.push(check(rowSchemas[table], row, 'badShape', table, rows.length));
      done += 1;
      if (pace.isDue()) {
        onFraction(done / total);
        await pace.rest();
      }
    }
  }
  return content;
}
