import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';

import type { Report } from '../problems';
import { countRows, type Grid } from './grid';

const DELIMITERS = [',', ';', '\t', '|'];
const ROWS_SEARCHED = 50;

const tidy = (cell: string) => cell.replace(/[\u200b\ufeff]/g, '').trim();

/**
 * The header is the row, and the delimiter the one, that yields the most known columns. That finds
 * it below a title, and is not misled by the commas in names and numbers.
 */
function findHeader(text: string, isKnown: (header: string) => boolean) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, preview: ROWS_SEARCHED, fastMode: false };
    return Papa.parse<string[]>(text, options).data.map((cells, index) => {
      return { delimiter, headers: cells.map(tidy), headerRow: index + 1 };
    });
  }).filter(({ headers }) => headers.some(Boolean));
  return maxBy(candidates, ({ headers }) => new Set(headers.filter(isKnown)).size);
}

export function readCsv(
  text: string,
  file: string,
  isKnown: (header: string) => boolean,
  report: Report,
): Grid | undefined {
  const { delimiter = ',', headers = [], headerRow = 1 } = findHeader(text, isKnown) ?? {};
  const rows: Grid['rows'] = [];
  let number = 0;
  let isSound = true;

  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors }, parser) {
      number += 1;
      const place = { file, row: number };
      if (errors.length > 0) {
        const advice = 'Close it, and write each quote inside a quoted cell twice ("").';
        report('error', place, `A quote is not closed at the end of its cell. ${advice}`);
        isSound = false;
        return parser.abort();
      }
      const cells = data.map(tidy);
      const repeatsHeader = headers.every((header, index) => header === cells[index]);
      if (number <= headerRow || repeatsHeader || !cells.some(Boolean)) return;
      if (cells.slice(headers.length).some(Boolean)) {
        const advice = `A cell that holds ${JSON.stringify(delimiter)} needs quotes round it.`;
        report('error', place, `This row has more cells than the header. ${advice}`);
      }
      countRows(rows.push({ number, cells }));
    },
  });

  if (!isSound) return undefined;
  return { headers, headerRow, delimiter, rows, placeOf: (row, column) => ({ file, row, column }) };
}
