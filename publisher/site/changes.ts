import { indexBy } from '@/lib/collections';
import { CONTENT_TABLES, rowSchemas, type Content, type Row, type TableName } from '@/lib/schema';

/** A row as a report names it. */
export interface Mention {
  id: string;
  name: string;
}

export interface TableChanges {
  table: TableName;
  added: Mention[];
  changed: Mention[];
  removed: Mention[];
}

const mentions: { [Table in TableName]: (row: Row<Table>) => Mention } = {
  categories: ({ kind, id, name }) => ({ id: `${kind}/${id}`, name }),
  tiers: ({ level, name }) => ({ id: String(level), name }),
  entries: ({ id, name }) => ({ id, name }),
  recipes: ({ id }) => ({ id, name: id }),
  markers: ({ id, name }) => ({ id, name }),
  quests: ({ id, name }) => ({ id, name }),
  objectives: ({ questId, id, text }) => ({ id: `${questId}/${id}`, name: text }),
  loreNotes: ({ id, title }) => ({ id, name: title }),
  mapLabels: ({ text }) => ({ id: text, name: text }),
};

function compareTable<Table extends TableName>(
  table: Table,
  ...releases: [before: Content | undefined, after: Content]
): TableChanges {
  const mention = mentions[table];
  const fields = Object.keys(rowSchemas[table].shape) as (keyof Row<Table>)[];
  const rowsOf = (content?: Content) =>
    indexBy((content?.[table] ?? []) as Row<Table>[], (row) => mention(row).id);
  const [before, after] = [rowsOf(releases[0]), rowsOf(releases[1])];
  const differ = (a: unknown, b: unknown) => a !== b && JSON.stringify(a) !== JSON.stringify(b);

  const changes: TableChanges = { table, added: [], changed: [], removed: [] };
  for (const [id, row] of after) {
    const old = before.get(id);
    if (!old) changes.added.push(mention(row));
    else if (fields.some((key) => differ(old[key], row[key]))) changes.changed.push(mention(row));
  }
  for (const [id, row] of before) if (!after.has(id)) changes.removed.push(mention(row));
  return changes;
}

/** The tables that differ between two releases. */
export function compare(before: Content | undefined, after: Content): TableChanges[] {
  return CONTENT_TABLES.map((table) => compareTable(table, before, after)).filter(
    ({ added, changed, removed }) => added.length + changed.length + removed.length > 0,
  );
}

/** Players' records can point at any row that has an id. */
export const dropsIds = ({ table, removed }: TableChanges) =>
  removed.length > 0 && 'id' in rowSchemas[table].shape;
