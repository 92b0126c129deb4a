import { groupBy } from '../collections';
import type { Catalog } from '../catalog';
import { perCatalog } from '../perCatalog';
import type { Entry } from '../schema';
import { createSearchIndex, type Query } from '../search';
import { statNumber } from './stats';

/** An entry must pass every facet, and any one choice within a facet. */
export interface Filters {
  categoryIds: readonly string[];
  tiers: readonly number[];
  favouritesOnly: boolean;
  craftableOnly: boolean;
}

export const NO_FILTERS: Filters = {
  categoryIds: [],
  tiers: [],
  favouritesOnly: false,
  craftableOnly: false,
};

export const isFiltering = ({ categoryIds, tiers, favouritesOnly, craftableOnly }: Filters) =>
  categoryIds.length > 0 || tiers.length > 0 || favouritesOnly || craftableOnly;

/** Without one, results keep the search's own ranking. */
export type Order = { descending: boolean } & (
  { by: 'name' | 'tier'; stat?: undefined } | { by: 'stat'; stat: string }
);

export const entryIndex = perCatalog(({ entries }) =>
  createSearchIndex(entries, ({ name }) => name),
);

/** The tiers that some entry has, lowest first. */
export const tiersInUse = perCatalog((catalog) =>
  [...groupBy(catalog.entries, ({ tier }) => tier)]
    .sort(([a], [b]) => a - b)
    .map(([level, entries]) => ({ tier: catalog.tier(level), count: entries.length })),
);

/** The matches, best first; or every entry by name, until the query is long enough. */
export function searchEntries(catalog: Catalog, query: Query): readonly Entry[] {
  const index = entryIndex(catalog);
  return query.state === 'ready' ? index.find(query) : index.all;
}

export function filterEntries(
  entries: readonly Entry[],
  filters: Filters,
  favouriteIds: ReadonlySet<string>,
): readonly Entry[] {
  if (!isFiltering(filters)) return entries;
  const { categoryIds, tiers, favouritesOnly, craftableOnly } = filters;
  return entries.filter(
    (entry) =>
      (categoryIds.length === 0 || categoryIds.includes(entry.categoryId)) &&
      (tiers.length === 0 || tiers.includes(entry.tier)) &&
      (!favouritesOnly || favouriteIds.has(entry.id)) &&
      (!craftableOnly || entry.craftable),
  );
}

/** Ties keep their order, and entries without the stat come last either way. */
export function sortEntries(
  catalog: Catalog,
  entries: readonly Entry[],
  order: Order | undefined,
): readonly Entry[] {
  if (!order) return entries;
  if (order.by === 'name') {
    const wanted = new Set(entries);
    const byName = entryIndex(catalog).all.filter((entry) => wanted.has(entry));
    return order.descending ? byName.reverse() : byName;
  }
  const { stat } = order;
  const groups = groupBy(entries, (entry) =>
    stat === undefined ? entry.tier : statNumber(entry, stat),
  );
  // A typed array sorts natively, where a comparator would call back into the interpreter.
  const values = new Float64Array([...groups.keys()].filter((value) => value !== undefined)).sort();
  if (order.descending) values.reverse();
  return [...values, undefined].flatMap((value) => groups.get(value) ?? []);
}
