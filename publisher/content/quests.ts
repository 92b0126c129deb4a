import { indexBy } from '@/lib/collections';
import { createKnotFinder } from '@/lib/crafting/knots';
import type { Objective, Quest } from '@/lib/schema';

import type { Identified, Identify } from '../ids/identify';
import type { SourceRow } from '../tables/row';
import { iconOf } from './icons';
import { markdownOf } from './markdown';
import type { Targets } from './targets';

function warnOfCircles(rows: Identified[], quests: Quest[]) {
  const byId = indexBy(quests, ({ id }) => id);
  const requiredBy = (id: string) => byId.get(id)?.requires ?? [];
  const knotOf = createKnotFinder(requiredBy);
  for (const { row, id } of rows) {
    if (requiredBy(id).some((earlier) => knotOf(earlier) === knotOf(id))) {
      row.warn('requires', 'These loop: they lead back to this quest.');
    }
  }
}

export function buildQuests(rows: Identified[], targets: Targets): Quest[] {
  const quests = rows.map(({ row, id, name }, index): Quest => {
    const requires = targets.quests.list(row, 'requires');
    return {
      id,
      name,
      description: row.text('description'),
      sort: row.integer('sort') ?? index,
      icon: iconOf(row),
      group: row.optional('group'),
      requires: requires.length > 0 ? requires : undefined,
      details: markdownOf(row, 'details', targets),
    };
  });
  warnOfCircles(rows, quests);
  return quests;
}

export function buildObjectives(rows: SourceRow[], targets: Targets, identify: Identify) {
  const counts = new Map<string, number>();
  const read = rows.map((row) => {
    const [name, within] = [row.required('text'), targets.quests.required(row, 'quest')];
    const count = (counts.get(within) ?? 0) + 1;
    counts.set(within, count);
    const markerIds = targets.markers.list(row, 'markers');
    const rest = () => [...markerIds, row.cell('details')];
    return { row, name, within, step: row.integer('order') ?? count, markerIds, rest };
  });

  return identify('objectives', read).map(
    ({ row, id, name, within, step, markerIds }): Objective => ({
      id,
      questId: within,
      order: step,
      text: name,
      markerIds,
      details: markdownOf(row, 'details', targets),
    }),
  );
}
