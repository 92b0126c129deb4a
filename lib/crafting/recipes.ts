import type { Catalog } from '../catalog';
import { perCatalog } from '../perCatalog';
import type { Recipe } from '../schema';
import { createKnotFinder, reachFrom, type Knot } from './knots';

/** The recipe by which each entry is made. An entry without one is a raw material. */
export type RecipeOf = (entryId: string) => Recipe | undefined;

export const ingredientIds = (recipe: Recipe | undefined) =>
  recipe?.ingredients.map(({ entryId }) => entryId) ?? [];

/** An entry's name, also for an ingredient that the content lacks. */
export const nameOf = (catalog: Catalog, entryId: string) =>
  catalog.entry(entryId)?.name ?? 'Unknown item';

/** The ways to make an entry: none, unless it is craftable. */
export const recipesOf = (catalog: Catalog, entryId: string): readonly Recipe[] =>
  catalog.entry(entryId)?.craftable ? catalog.recipesFor(entryId) : [];

/** For each entry, a recipe that meets no loop at any depth, and the first wherever it can be. */
const loopFreeRecipes = perCatalog((catalog): RecipeOf => {
  const settled = new Map<string, Recipe>();
  const isGrounded = ({ ingredients }: Recipe) =>
    ingredients.every(({ entryId }) => settled.has(entryId) || !recipesOf(catalog, entryId).length);

  /** Works inward from the ways out of the knot, so that each member gets a short one. */
  function ground(members: ReadonlySet<string>) {
    const waiting = new Set(members);
    for (const id of waiting) {
      waiting.delete(id);
      const recipe = recipesOf(catalog, id).find(isGrounded);
      if (recipe) settled.set(id, recipe);
      if (!recipe || members.size === 1) continue;
      for (const { outputEntryId: user } of catalog.recipesUsing(id)) {
        if (members.has(user) && !settled.has(user)) waiting.add(user);
      }
    }
  }

  function returnToFirst(id: string, members: ReadonlySet<string>) {
    const [first] = recipesOf(catalog, id);
    if (!first || first === settled.get(id) || !isGrounded(first)) return false;
    const needsOf = (member: string) =>
      ingredientIds(member === id ? first : settled.get(member)).filter((need) =>
        members.has(need),
      );
    if (reachFrom(id, needsOf).has(id)) return false;
    settled.set(id, first);
    return true;
  }

  function settle(knot: Knot) {
    const members = new Set(knot);
    ground(members);
    // One member's return can clear the way for another's.
    for (let changed = true; changed;) {
      changed = knot.filter((id) => returnToFirst(id, members)).length > 0;
    }
  }

  const settleFrom = createKnotFinder(
    (id) => recipesOf(catalog, id).flatMap(ingredientIds),
    settle,
  );
  return (entryId) => {
    settleFrom(entryId);
    return settled.get(entryId);
  };
});

/** The player's choice; or else the first recipe, unless it loops and another does not. */
export function recipePicker(catalog: Catalog, chosen?: ReadonlyMap<string, string>): RecipeOf {
  return (entryId) => {
    const recipes = recipesOf(catalog, entryId);
    if (recipes.length < 2) return recipes[0];
    const choice = chosen?.get(entryId);
    return (
      recipes.find(({ id }) => id === choice) ?? loopFreeRecipes(catalog)(entryId) ?? recipes[0]
    );
  };
}
