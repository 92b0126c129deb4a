import { groupBy } from './collections';

/** A line of a list that names the rows under it. */
export interface Heading<Row> {
  heading: string;
  /** The whole group, whatever a filter leaves of it. */
  members: readonly Row[];
}

export type Line<Row> = Row | Heading<Row>;

export const isHeading = <Row extends object>(line: Line<Row>): line is Heading<Row> =>
  'heading' in line;

/**
 * Groups in order of first appearance. Rows without one come last, under `rest`, or under no
 * heading at all when no row has a group.
 */
export function groupsOf<Row extends { group?: string }>(
  rows: readonly Row[],
  rest: string,
): Heading<Row>[] {
  const grouped = rows.filter(({ group }) => group);
  if (grouped.length === 0) return [{ heading: '', members: rows }];
  const ordered = grouped.concat(rows.filter(({ group }) => !group));
  return Array.from(
    groupBy(ordered, ({ group }) => group || rest),
    ([heading, members]) => ({ heading, members }),
  );
}

/** The rows to show, each under its heading. A group with none of them is left out. */
export function linesOf<Row>(groups: readonly Heading<Row>[], rows: readonly Row[]): Line<Row>[] {
  const wanted = new Set(rows);
  return groups.flatMap((group): Line<Row>[] => {
    const shown = group.members.filter((row) => wanted.has(row));
    return group.heading && shown.length > 0 ? [group, ...shown] : shown;
  });
}
