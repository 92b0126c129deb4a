// The one recipe walk, under both the roll-up and the plan. It unfolds recipes into a tree that
// knows no amounts and whose equal branches are one object, so a billion branches can be 80 steps.
import memoize from 'lodash/memoize';

import type { Recipe } from '../schema';
import { createKnotFinder, reachFrom } from './knots';
import { ingredientIds, type RecipeOf } from './recipes';

export const MAX_DEPTH = 10;

/** Why an entry that has a recipe is listed as a material. A `tangle` is too many loops to follow. */
export type Stop = 'tangle' | 'loop' | 'depth';

export interface Step {
  /** Higher than that of any step below. */
  serial: number;
  entryId: string;
  /** Without one, the step is a material. */
  recipe?: Recipe;
  parts: readonly { step: Step; qty: number }[];
  stop?: Stop;
}

// The ways through a knot can be exponentially many, so following them has a budget: a few frames.
const KNOT_BUDGET = 200_000;
const COST_OF_A_VISIT = 10;

function createStepMaker() {
  const steps = new Map<string, Step>();
  return (entryId: string, stop?: Stop, recipe?: Recipe, parts: Step['parts'] = []): Step => {
    const key = `${stop ?? parts.map(({ step }) => step.serial).join()}:${entryId}`;
    let step = steps.get(key);
    if (!step) steps.set(key, (step = { serial: steps.size, entryId, recipe, parts, stop }));
    return step;
  };
}

/** Returns what unfolds an entry. The trees of one walker share their equal branches too. */
export function createWalker(pickRecipe: RecipeOf): (entryId: string) => Step {
  const recipeOf = memoize(pickRecipe);
  const makeStep = createStepMaker();
  const knotOf = createKnotFinder((id) => ingredientIds(recipeOf(id)));
  const loopingNeedsOf = memoize((id: string) =>
    ingredientIds(recipeOf(id)).filter((need) => knotOf(need) === knotOf(id)),
  );
  const unfolded = new Map<string, Step>();

  return (rootId) => {
    let budget = KNOT_BUDGET;
    let followsLoops = true;

    const reachOf = memoize((entryId: string) => {
      const onward = (id: string) => {
        const needs = id === rootId ? [] : loopingNeedsOf(id);
        budget -= needs.length;
        return needs;
      };
      return reachFrom(entryId, onward, MAX_DEPTH);
    });

    /** A branch depends on its path only through the entries that it can still meet again. */
    function withinReach(path: string[], entryId: string, depth: number) {
      const parent = path.at(-1);
      if (parent === undefined || knotOf(parent) !== knotOf(entryId)) return [];
      budget -= COST_OF_A_VISIT;
      const reach = reachOf(entryId);
      return path.filter((id) => depth + (reach.get(id)?.steps ?? Infinity) <= MAX_DEPTH).sort();
    }

    /** Undefined once the budget is spent. */
    function unfold(entryId: string, depth: number, path: string[]): Step | undefined {
      const recipe = recipeOf(entryId);
      if (!recipe) return makeStep(entryId);
      if (path.includes(entryId)) return makeStep(entryId, 'loop');
      if (depth === MAX_DEPTH) return makeStep(entryId, 'depth');
      if (!followsLoops && depth > 0 && loopingNeedsOf(entryId).length > 0) {
        return makeStep(entryId, 'tangle');
      }

      const above = withinReach(path, entryId, depth);
      if (followsLoops && budget < 0) return undefined;
      above.push(entryId);
      const key = `${followsLoops}${depth}${JSON.stringify(above)}`;
      const known = unfolded.get(key);
      if (known) return known;

      const parts = [];
      for (const { entryId: need, qty } of recipe.ingredients) {
        const step = unfold(need, depth + 1, above);
        if (!step) return undefined;
        parts.push({ step, qty });
      }
      const step = makeStep(entryId, undefined, recipe, parts);
      unfolded.set(key, step);
      return step;
    }

    const whole = unfold(rootId, 0, []);
    followsLoops = false;
    return whole ?? unfold(rootId, 0, []) ?? makeStep(rootId, 'tangle');
  };
}

/** Every step of these trees once, each before all the steps that it needs. */
export function topDown(roots: Iterable<Step>): Step[] {
  const steps = new Set(roots);
  for (const { parts } of steps) for (const { step } of parts) steps.add(step);
  return [...steps].sort((a, b) => b.serial - a.serial);
}

/** The gravest reason for which any of these steps is not followed. */
export function gravestStop(steps: readonly Step[]): Stop | undefined {
  const stops = new Set(steps.map(({ stop }) => stop));
  return (['tangle', 'loop', 'depth'] as const).find((stop) => stops.has(stop));
}
