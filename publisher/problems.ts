import sortBy from 'lodash/sortBy';

import { groupBy } from '@/lib/collections';
import { countOf, someOf } from '@/lib/format';

/** Tables have rows, numbered as a spreadsheet shows them. Other files have lines. */
export interface Place {
  file: string;
  /** Which array of a content.json. */
  table?: string;
  row?: number;
  line?: number;
  column?: string;
}

export type Severity = 'error' | 'warning';

export interface Problem extends Place {
  severity: Severity;
  message: string;
}

/** Reading goes on after a problem, so that one run finds them all. */
export type Report = (severity: Severity, place: Place, message: string) => void;

/** A stop that the user can mend. */
export class Refusal extends Error {}

/** A full disk or a read-only folder is the user's to mend too. Only a fault of ours has a stack. */
export function messageFor(error: unknown) {
  if (!(error instanceof Error)) return String(error);
  return error instanceof Refusal || 'syscall' in error ? error.message : String(error.stack);
}

export const isError = ({ severity }: Problem) => severity === 'error';

export const reasonOf = (error: unknown) =>
  String(error)
    .replace(/^\w*Error: /, '')
    .replace(/\.?(\n.*)?$/s, '');

const LONGEST_QUOTE = 80;

/** A user's value inside a message: short, on one line, and with no terminal control codes. */
export function quote(value: unknown) {
  const text = JSON.stringify(value);
  return text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
}

export function describePlace({ file, table, row, line, column }: Place) {
  const parts = [file, table, row && `row ${row}`, line && `line ${line}`];
  return [...parts, column && (line ? column : `column ${column}`)].filter(Boolean).join(', ');
}

const REPEATS_SHOWN = 5;

/** One mistake made in a thousand rows should not bury the others. */
function foldRepeats(same: Problem[]): Problem[] {
  const [first, ...others] = same;
  if (!first || same.length <= REPEATS_SHOWN) return same;
  const rows = others.flatMap(({ row, line }) => row ?? line ?? []);
  const unit = first.row ? 'rows' : 'lines';
  return [{ ...first, message: `${first.message} Also in ${unit} ${someOf(rows, 20)}.` }];
}

/** Errors come last, where the terminal leaves them in view. */
export function describeProblems(problems: Problem[]) {
  const alike = groupBy(problems, ({ file, table, column, message }) =>
    [file, table, column, message].join('\n'),
  );
  const lines = sortBy([...alike.values()].flatMap(foldRepeats), [
    isError,
    'file',
    'table',
    ({ row, line }) => row ?? line ?? 0,
  ]).map((problem) => `${problem.severity}: ${describePlace(problem)}: ${problem.message}`);
  const errors = problems.filter(isError).length;
  const tally = `${countOf(errors, 'error')}, ${countOf(problems.length - errors, 'warning')}.`;
  return [...lines, tally].join('\n');
}
