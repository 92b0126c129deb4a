import uniqBy from 'lodash/uniqBy';

import { createCatalog } from '@/lib/catalog';
import { groupBy } from '@/lib/collections';
import { findLoops } from '@/lib/crafting/loops';
import type { Content, Manifest } from '@/lib/schema';

import type { SourceRow } from '../tables/row';

/** Warns of each loop that a player would meet, at the recipe where it starts. */
export function warnOfLoops(content: Content, manifest: Manifest, recipeRows: SourceRow[]) {
  const catalog = createCatalog(content, manifest);
  const recipesFor = groupBy(content.recipes.entries(), ([, recipe]) => recipe.outputEntryId);

  for (const loop of uniqBy(findLoops(catalog), 0)) {
    const [first = '', second = first] = loop;
    const [index = 0] =
      recipesFor
        .get(first)
        ?.find(([, { ingredients }]) => ingredients.some(({ entryId }) => entryId === second)) ??
      [];
    const names = [...loop, first].map((id) => catalog.entry(id)?.name ?? id);
    recipeRows[index]?.warn('ingredients', `This recipe loops: ${names.join(' needs ')}.`);
  }
}
