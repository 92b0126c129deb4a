import { groupBy } from '@/lib/collections';
import type { Entry, Marker, Recipe } from '@/lib/schema';

import type { Identified } from '../ids/identify';
import { quote } from '../problems';
import { isRecord } from '../tables/json';
import { listOf } from '../tables/lists';
import type { SourceRow } from '../tables/row';
import type { Lookup } from './lookup';
import { statsOf } from './stats';
import type { Targets } from './targets';

/** The entry that a JSON ingredient or drop names. */
export function entryIn(item: Record<string, unknown>, row: SourceRow, field: string) {
  const entry = row.optional(field, item.entry ?? item.entryId ?? null);
  return entry ?? row.error(field, `${quote(item)} has no "entry".`) ?? '';
}

function dropsOf(row: SourceRow, entries: Lookup): Entry['drops'] {
  function split(item: unknown): [entry: string, note?: string] {
    if (isRecord(item)) {
      return [entryIn(item, row, 'drops'), row.optional('drops', item.note ?? null)];
    }
    const text = String(item);
    // "Key (Rusty)" may be a name.
    const [, name, note] = (!entries.has(text) && /^(.+)\(([^()]+)\)$/s.exec(text)) || [];
    return name ? [name.trim(), note?.trim()] : [text];
  }
  const drops = listOf(row, 'drops', entries.has)
    .map(split)
    .map(([name, note]) => ({ entryId: entries.resolve(row, 'drops', name), note }));
  return drops.length > 0 ? drops : undefined;
}

interface Known {
  markers: Marker[];
  recipes: Recipe[];
  levelOf(row: SourceRow): number;
}

export function buildEntries(
  rows: Identified<{ within: string }>[],
  { entries, markers, pictures }: Targets,
  known: Known,
): Entry[] {
  const markersOf = groupBy(known.markers, ({ entryId }) => entryId);
  const usable = known.recipes.filter(({ ingredients }) => ingredients.length > 0);
  const crafted = new Set(usable.map(({ outputEntryId }) => outputEntryId));

  return rows.map(({ row, id, name, within }) => ({
    id,
    categoryId: within,
    name,
    tier: known.levelOf(row),
    description: row.text('description'),
    imageKey: pictures.resolve(row, 'picture') ?? pictures.namedAfter(id, name),
    stats: statsOf(row),
    craftable: row.flag('craftable') ?? crafted.has(id),
    markerIds:
      row.cell('markers') === undefined
        ? (markersOf.get(id) ?? []).map((marker) => marker.id)
        : markers.list(row, 'markers'),
    drops: dropsOf(row, entries),
  }));
}
