import { countOf, formatCount, someOf } from '@/lib/format';
import { CONTENT_TABLES, type Content, type TableName } from '@/lib/schema';

import type { CheckedSource } from '../check';
import { LOCK_FILE } from '../ids/lock';
import { describeProblems, quote } from '../problems';
import type { Release } from '../publish';
import { type Mention, type TableChanges } from '../site/changes';

const NOUNS: Record<TableName, [one: string, many?: string]> = {
  categories: ['category', 'categories'],
  tiers: ['tier'],
  entries: ['entry', 'entries'],
  recipes: ['recipe'],
  markers: ['marker'],
  quests: ['quest'],
  objectives: ['objective'],
  loreNotes: ['note'],
  mapLabels: ['label'],
};

const rowsOf = (table: TableName, count: number) => countOf(count, ...NOUNS[table]);

const named = ({ id, name }: Mention) => (id === name ? id : `${id} ${quote(name)}`);

function describeContent(content: Content) {
  const counts = CONTENT_TABLES.flatMap((table) => {
    const count = content[table]?.length;
    return count ? rowsOf(table, count) : [];
  });
  return `${counts.join(', ')}.`;
}

/** Every one is named, since each may hide a player's progress. */
export const describeRemoved = ({ table, removed }: TableChanges) =>
  [`Removed ${rowsOf(table, removed.length)}:`, ...removed.map(named)].join('\n  ');

function describeChanges(changes: TableChanges): string[] {
  const some = (verb: string, rows: Mention[]) =>
    `${verb} ${rowsOf(changes.table, rows.length)}: ${someOf(rows.map(named), 10)}`;
  return [
    changes.added.length > 0 ? [some('Added', changes.added)] : [],
    changes.changed.length > 0 ? [some('Changed', changes.changed)] : [],
    changes.removed.length > 0 ? [describeRemoved(changes)] : [],
  ].flat();
}

/** Every one is named, since each may pass a player's progress on to a new row. */
function describeInferences({ inferences }: CheckedSource) {
  const heading = 'These kept their ids. If one is really a new row, give it an unused id:';
  return inferences.length > 0 ? [[heading, ...inferences].join('\n  ')] : [];
}

export const describeCheck = (checked: CheckedSource) =>
  [
    `Read ${describeContent(checked.content)}`,
    ...describeInferences(checked),
    describeProblems(checked.problems),
  ].join('\n');

export function describeRelease(release: Release) {
  const { manifest, previous, content, problems, changes, tiles, hasNewLock } = release;
  const { version, mapWidth, mapHeight, maxZoom } = manifest;
  return [
    ...(problems.length > 0 ? [describeProblems(problems)] : []),
    ...(previous ? changes.flatMap(describeChanges) : [`Added ${describeContent(content)}`]),
    ...describeInferences(release),
    `Map: ${mapWidth}x${mapHeight}, zoom 0-${maxZoom}, ${countOf(tiles.total, 'tile')} ` +
      `(${formatCount(tiles.drawn)} new, ${formatCount(tiles.total - tiles.drawn)} reused).`,
    ...(hasNewLock ? [`Updated ${LOCK_FILE}: commit it with the source.`] : []),
    previous?.version === version
      ? `Nothing has changed since version ${version}.`
      : `Published version ${version}.`,
  ].join('\n');
}
