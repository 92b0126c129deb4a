// 12,5 and 1,234.5 can each be read only one way. 1,234 and 1.234 can be read two ways: the file's
// other numbers, or a setting, must then say which mark is the decimal one. It is never guessed.

export type DecimalMark = '.' | ',';

const MARKS: DecimalMark[] = ['.', ','];

const shape = (mark: string, grouping: string) =>
  new RegExp(
    String.raw`^([-+−]?)(?=[${mark}]?\d)(\d*|[1-9]\d{0,2}(?:[${grouping}\s'’]\d{3})+)(?:[${mark}](\d+))?(e[-+]?\d+)?$`,
    'i',
  );

const SHAPES = { '.': shape('.', ','), ',': shape(',', '.') };

/** East Asian keyboards type １２．５. Only those forms are narrowed, since NFKC makes 102 of 10². */
export const narrowed = (text: string) =>
  text.replace(/[！-～]/g, (wide) => wide.normalize('NFKC'));

/** The number as a program writes it, such as -1234.50, if the text is one under this mark. */
function plainForm(text: string, mark: DecimalMark) {
  const [, sign, whole = '', fraction, exponent = ''] = SHAPES[mark].exec(narrowed(text)) ?? [];
  if (sign === undefined) return undefined;
  const digits = whole.replace(/\D/g, '') + (fraction ? `.${fraction}` : '');
  return sign.replace('−', '-') + digits + exponent;
}

const PLAIN_INTEGER = /^-?\d+$/;

/** The plain forms that a text may stand for: none, one, or two where the mark is left open. */
export function readings(text: string, fileMark: () => DecimalMark | undefined): string[] {
  if (PLAIN_INTEGER.test(text)) return [text];
  const [byPoint, byComma] = [plainForm(text, '.'), plainForm(text, ',')];
  if (!byPoint || !byComma || byPoint === byComma) return [byPoint ?? byComma ?? []].flat();
  const mark = fileMark();
  return mark ? [mark === '.' ? byPoint : byComma] : [byPoint, byComma];
}

/**
 * The mark that a file's clear numbers agree on. Without any, it is the point only in a file that
 * is separated by commas: where the comma is the mark, spreadsheets separate by something else.
 */
export function decimalMarkOf(cells: unknown[], delimiter = ','): DecimalMark | undefined {
  const seen = new Set<DecimalMark>();
  for (const cell of cells) {
    if (typeof cell !== 'string') continue;
    const [only, other] = MARKS.filter((mark) => SHAPES[mark].test(narrowed(cell)));
    if (only && !other) seen.add(only);
  }
  if (seen.size > 0) return seen.size === 1 ? [...seen][0] : undefined;
  const hasCommas = cells.some(
    (cell) => typeof cell === 'string' && /^\W?\d+,\d{3}$/.test(narrowed(cell)),
  );
  return delimiter === ',' && !hasCommas ? '.' : undefined;
}
