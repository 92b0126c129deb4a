import type { Catalog } from '../catalog';
import { createKnotFinder, reachFrom } from './knots';
import { ingredientIds, recipePicker } from './recipes';

/**
 * One loop for each knot of entries that loops under the default recipes. `[a, b]` says that a
 * needs b, which needs a.
 */
export function findLoops(catalog: Catalog): string[][] {
  const recipeOf = recipePicker(catalog);
  const needsOf = (entryId: string) => ingredientIds(recipeOf(entryId));
  const knotOf = createKnotFinder(needsOf);

  return catalog.entries.flatMap(({ id }) => {
    const knot = knotOf(id);
    if (knot[0] !== id) return [];
    const reached = reachFrom(id, (from) => needsOf(from).filter((need) => knotOf(need) === knot));
    if (!reached.has(id)) return [];
    const wayBack: string[] = [];
    for (let at = reached.get(id); at && at.via !== id; at = reached.get(at.via)) {
      wayBack.push(at.via);
    }
    return [[id, ...wayBack.reverse()]];
  });
}
