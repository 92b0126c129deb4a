import { rowSchemas } from '@/lib/schema';

import { quote, type Report, type Severity } from '../problems';
import { isBlank, type Grid } from './grid';
import { readings, type DecimalMark } from './numbers';

export interface Column {
  index: number;
  header: string;
  /** The header, or what the settings call it. */
  label: string;
  field?: string;
}

/** What the rows of one file share. */
export interface Sheet {
  grid: Grid;
  columns: Map<string, Column[]>;
  /** The columns that are no field. */
  stats: Column[];
  /** The category that the file is named after. */
  category?: string;
  decimalMark(): DecimalMark | undefined;
  missingReferences: Severity;
  report: Report;
}

const YES = /^(yes|y|true|1|x)$/i;
const NO = /^(no|n|false|0)$/i;
const hexColour = rowSchemas.tiers.shape.colour;

/** A row's cells as values. A cell that is wrong is reported, and reads as if it were empty. */
export class SourceRow {
  constructor(
    readonly sheet: Sheet,
    private readonly position: number,
    readonly cells: unknown[],
  ) {}

  /** Of several columns for one field, the first that holds the excerpt, or anything at all. */
  private column(field: string, excerpt = '') {
    const columns = this.sheet.columns.get(field);
    if (!columns || columns.length === 1) return columns?.[0];
    const holds = (cell: unknown) => !isBlank(cell) && String(cell).includes(excerpt);
    return columns.find(({ index }) => holds(this.cells[index])) ?? columns[0];
  }

  place(field?: string, excerpt?: string) {
    const column = field && (this.column(field, excerpt)?.header ?? field);
    return this.sheet.grid.placeOf(this.position, column, excerpt);
  }

  error(field: string, message: string, excerpt?: string): undefined {
    this.sheet.report('error', this.place(field, excerpt), message);
  }

  warn(field: string, message: string, excerpt?: string) {
    this.sheet.report('warning', this.place(field, excerpt), message);
  }

  missing(field: string, message: string, excerpt?: string) {
    this.sheet.report(this.sheet.missingReferences, this.place(field, excerpt), message);
  }

  cell(field: string): unknown {
    const column = this.column(field);
    const cell = column && this.cells[column.index];
    return isBlank(cell) ? undefined : cell;
  }

  /** All that the row says besides its id, whatever the order of its columns. */
  filledCells() {
    const filled = [...this.sheet.columns].flatMap(([name, columns]) =>
      columns.map(({ index }) => [name, this.cells[index]]).filter(([, cell]) => !isBlank(cell)),
    );
    return filled.filter(([name]) => name !== 'id').sort();
  }

  /** Reports the field if it is empty. */
  need(field: string) {
    if (this.cell(field) === undefined) this.error(field, `The ${field} is missing.`);
    return this;
  }

  optional(field: string, cell = this.cell(field)): string | undefined {
    if (isBlank(cell)) return undefined;
    if (typeof cell !== 'object') return String(cell);
    return this.error(field, `Expected text, not ${quote(cell)}.`);
  }

  text(field: string) {
    return this.optional(field) ?? '';
  }

  required(field: string) {
    return this.need(field).text(field);
  }

  /** A typed number as a program would write it. One that can be read two ways is reported. */
  plainNumber(field: string, text: string) {
    const [plain, other] = readings(text, this.sheet.decimalMark);
    if (other) {
      const advice = `Set decimalMark to '.' or ',' in the settings.`;
      this.error(field, `${quote(text)} could be ${plain} or ${other}. ${advice}`);
    }
    return plain;
  }

  number(field: string, cell = this.cell(field)): number | undefined {
    if (isBlank(cell)) return undefined;
    const value = typeof cell === 'string' ? Number(this.plainNumber(field, cell.trim())) : cell;
    if (typeof value === 'number' && Number.isFinite(value)) return value;
    return this.error(field, `${quote(cell)} is not a number.`);
  }

  integer(field: string, cell = this.cell(field)) {
    const value = this.number(field, cell);
    if (value === undefined || Number.isSafeInteger(value)) return value;
    return this.error(field, `${quote(cell)} is not a whole number.`);
  }

  /** Unlike `flag`, this reports nothing. */
  isYes(field: string) {
    return YES.test(String(this.cell(field)).trim());
  }

  flag(field: string) {
    const text = this.optional(field)?.trim();
    if (text === undefined) return undefined;
    if (YES.test(text) || NO.test(text)) return YES.test(text);
    return this.error(field, `Expected yes or no, not ${quote(text)}.`);
  }

  colour(field: string) {
    const text = this.optional(field)?.replace(/^(?=[0-9a-f]{6}$)/i, '#');
    if (text === undefined) return undefined;
    const { data, error } = hexColour.safeParse(text);
    return data ?? this.error(field, `${error?.issues[0]?.message}, not ${quote(text)}.`);
  }
}
