import type { MapExtent, Point } from '@/lib/geometry';
import type { Content, LoreNote, MapLabel, Marker } from '@/lib/schema';

import type { Identify } from '../ids/identify';
import type { Pictures } from '../source/pictures';
import type { Tables } from '../source/tables';
import type { SourceRow } from '../tables/row';
import { readCategories } from './categories';
import { warnIfOffMap } from './coordinates';
import { buildEntries } from './entries';
import { createLookup } from './lookup';
import { markdownOf } from './markdown';
import { buildObjectives, buildQuests } from './quests';
import { buildRecipes } from './recipes';
import type { Targets } from './targets';
import { readTiers } from './tiers';

/** A row with its position in map pixels. */
interface Placed {
  row: SourceRow;
  at: Point;
}

interface Inputs {
  tables: Tables;
  markers: Placed[];
  labels: Placed[];
  extent: MapExtent;
  pictures: Pictures;
  identify: Identify;
}

/** The rows that others refer to, which need their ids before any reference can be followed. */
function identifyTargets({ tables, markers, identify }: Inputs) {
  const categories = readCategories(tables.categories, identify);
  const markerCategory = categories.referenceFrom('marker');
  const entryCategory = categories.referenceFrom('entry');
  const described = (row: SourceRow) => ({
    row,
    name: row.required('name'),
    details: () => [row.cell('description'), row.cell('entry')],
  });
  const marker = ({ row, at }: Placed) => ({
    ...described(row),
    within: markerCategory(row),
    at,
    rest: () => [row.cell('region'), row.cell('picture'), row.isYes('collectible') || ''],
  });
  const entry = (row: SourceRow) => ({ ...described(row), within: entryCategory(row) });
  const note = (row: SourceRow) => ({ row, name: row.required('title') });
  return {
    markers: identify('markers', markers.map(marker)),
    entries: identify('entries', tables.entries.rows.map(entry)),
    quests: identify('quests', tables.quests.rows.map(described)),
    notes: identify('lore', tables.lore.rows.map(note)),
    categories: categories.all(),
  };
}

const labelOf = ({ row, at }: Placed): MapLabel => ({
  text: row.required('text'),
  ...at,
  minZoom: row.number('minZoom'),
  maxZoom: row.number('maxZoom'),
});

/** The bundle's tables, from the source's. Problems are reported through the rows that have them. */
export function buildContent(inputs: Inputs): Content {
  const { tables, labels, extent, pictures, identify } = inputs;
  const rows = identifyTargets(inputs);
  const targets: Targets = {
    entries: createLookup('entry', rows.entries, tables.entries.isComplete),
    markers: createLookup('marker', rows.markers, tables.markers.isComplete),
    quests: createLookup('quest', rows.quests, tables.quests.isComplete),
    notes: createLookup('note', rows.notes, tables.lore.isComplete),
    pictures,
  };
  for (const { row, at } of [...inputs.markers, ...labels]) warnIfOffMap(row, at, extent);

  const markers = rows.markers.map(({ row, id, name, within, at }): Marker => ({
    id,
    categoryId: within,
    name,
    description: row.text('description'),
    x: at.x,
    y: at.y,
    entryId: targets.entries.optional(row, 'entry'),
    collectible: row.flag('collectible') ?? false,
    region: row.optional('region'),
    imageKey: pictures.resolve(row, 'picture'),
  }));
  const loreNotes = rows.notes.map(({ row, id, name }): LoreNote => ({
    id,
    title: name,
    body: markdownOf(row, 'body', targets) ?? '',
    markerId: targets.markers.optional(row, 'marker'),
    group: row.optional('group'),
  }));
  const { all: tiers, levelOf } = readTiers(tables.tiers);
  const recipes = buildRecipes(tables.recipes.rows, targets.entries, identify);

  return {
    categories: rows.categories,
    tiers,
    entries: buildEntries(rows.entries, targets, { markers, recipes, levelOf }),
    recipes,
    markers,
    quests: buildQuests(rows.quests, targets),
    objectives: buildObjectives(tables.objectives.rows, targets, identify),
    loreNotes,
    mapLabels: labels.length > 0 ? labels.map(labelOf) : undefined,
  };
}
