import { basename, extname } from 'node:path';

import type { Report } from '../problems';
import { headerKey } from '../tables/columns';
import type { Grid } from '../tables/grid';
import { lineAt } from './text';
import { parseYaml } from './yaml';

const FRONT_MATTER = /^(\s*---[ \t]*\n(?:.*\n)*?)---[ \t]*(?:\n|$)/;
const HEADING = /^\s*# +(.*?)[ #]*(?:\n|$)/;

/** A file's name without its extension, or the number that puts it in order. */
export const plainName = (file: string) =>
  basename(file, extname(file))
    .replace(/^\d+[-_. ]+(?=.)/, '')
    .normalize();

/** A Markdown file as a table of one row. */
export function readNote(text: string, file: string, report: Report): Grid | undefined {
  const [block = '', matter = ''] = FRONT_MATTER.exec(text) ?? [];
  const yaml = parseYaml(matter, file, report);
  if (!yaml) return undefined;

  const fields = new Map(Object.entries(yaml.fields).map(([key, cell]) => [headerKey(key), cell]));
  const rest = text.slice(block.length);
  const [headingLine = '', heading] = HEADING.exec(rest) ?? [];
  const title = fields.get('title') || heading;
  // The app shows the title itself.
  const body = (title === heading ? rest.slice(headingLine.length) : rest).trim();
  fields
    .set('id', fields.get('id') || plainName(file))
    .set('title', title)
    .set('body', body);

  return {
    headers: [...fields.keys()],
    rows: [{ number: 1, cells: [...fields.values()] }],
    placeOf(_row, column, excerpt = '') {
      if (column === 'body') {
        return { file, line: lineAt(text, text.indexOf(excerpt, block.length)) };
      }
      return column ? yaml.placeOf([column]) : { file };
    },
  };
}
