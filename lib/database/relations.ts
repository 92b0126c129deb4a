import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import type { Catalog } from '../catalog';
import { groupBy, groupByEach } from '../collections';
import { perCatalog } from '../perCatalog';
import type { Entry, Marker, Recipe } from '../schema';

/** The entries that can be made from this one, each with its recipes that take it. */
export function usesOf(catalog: Catalog, entryId: string) {
  const uses: { entry: Entry; recipes: Recipe[] }[] = [];
  groupBy(catalog.recipesUsing(entryId), (recipe) => recipe.outputEntryId).forEach(
    (recipes, id) => {
      const entry = catalog.entry(id);
      if (entry?.craftable) uses.push({ entry, recipes });
    },
  );
  return uses;
}

/** The least of an ingredient that any of these recipes takes. */
export const leastTaken = (recipes: readonly Recipe[], entryId: string) =>
  Math.min(
    ...recipes.map(({ ingredients }) =>
      sumBy(ingredients, (ingredient) => (ingredient.entryId === entryId ? ingredient.qty : 0)),
    ),
  );

export const productsByStation = perCatalog((catalog) =>
  groupByEach(
    catalog.entries.filter(({ craftable }) => craftable),
    ({ id }) => catalog.recipesFor(id).map(({ station }) => station || undefined),
  ),
);

/** What is crafted at this entry, when it is a station. */
export const madeAt = (catalog: Catalog, { name }: Entry): readonly Entry[] =>
  productsByStation(catalog).get(name) ?? [];

/** Whether the map shows anywhere to get an entry, or anything that drops it. */
export const hasSource = perCatalog((catalog) =>
  memoize((entryId: string) => {
    const isOnMap = (id: string) => catalog.markersOf(id).length > 0;
    return isOnMap(entryId) || catalog.droppedBy(entryId).some(({ id }) => isOnMap(id));
  }),
);

/** The richest region first. Markers without a region are under ''. */
export const byRegion = (markers: readonly Marker[]) =>
  [...groupBy(markers, ({ region }) => region ?? '')]
    .map(([region, own]) => ({ region, markers: own }))
    .sort((a, b) => b.markers.length - a.markers.length);
