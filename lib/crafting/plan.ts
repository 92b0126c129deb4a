import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import type { Catalog } from '../catalog';
import type { Entry, Recipe } from '../schema';
import { fold } from '../search';
import { addTo } from './amounts';
import { createFeedback } from './feedback';
import { pool } from './pool';
import { nameOf, recipePicker } from './recipes';
import { createWalker, gravestStop, topDown, type Step, type Stop } from './walk';

/** The player's records, all by entry id. */
interface PlanRecords {
  items: ReadonlyMap<string, number>;
  owned: ReadonlyMap<string, number>;
  gathered: ReadonlySet<string>;
  chosen: ReadonlyMap<string, string>;
}

export interface PlanLine {
  entryId: string;
  entry: Entry | undefined;
  name: string;
  needed: number;
  owned: number;
  /** How many are left to get. */
  short: number;
}

export interface PlanCraft extends PlanLine {
  /** An entry can be crafted at two points of a loop, so its id is no key. */
  key: string;
  recipe: Recipe;
  /** None, when the player has enough. */
  times: number;
}

export interface Plan {
  goals: PlanLine[];
  /** All that is gathered, by name, with what the player has enough of. */
  materials: PlanLine[];
  missing: PlanLine[];
  /** In working order. */
  crafts: PlanCraft[];
  leftovers: { entryId: string; amount: number }[];
  /** The entries gathered because crafting them gains nothing, with the ingredients to blame. */
  futile: ReadonlyMap<string, string[]>;
  stop?: Stop;
}

export function makePlan(catalog: Catalog, { items, owned, gathered, chosen }: PlanRecords): Plan {
  const line = (entryId: string, needed: number, covered = 0): PlanLine => ({
    entryId,
    entry: catalog.entry(entryId),
    name: nameOf(catalog, entryId),
    needed,
    owned: owned.get(entryId) ?? 0,
    short: Math.max(0, needed - covered),
  });
  const goals = [...items]
    .map(([entryId, quantity]) => line(entryId, quantity, owned.get(entryId)))
    .filter(({ entry }) => entry);

  const recipeOf = recipePicker(catalog, chosen);
  const walk = createWalker((entryId) => (gathered.has(entryId) ? undefined : recipeOf(entryId)));
  const wanted = new Map(goals.map(({ entryId, needed }) => [walk(entryId), needed]));
  const { isFutile, loopsThrough, spareFor } = createFeedback(topDown(wanted.keys()));

  const stock = new Map(owned);
  const fromStock = new Map<Step, number>();
  const pooled = pool(wanted, (step, need) => {
    if (isFutile(step)) return 0;
    const taken = spareFor(step, need, stock.get(step.entryId) ?? 0);
    addTo(stock, step.entryId, -taken);
    fromStock.set(step, taken);
    return need - taken;
  });

  const toGather = new Map<string, number>();
  const leftovers = new Map<string, number>();
  const futile = new Map<string, string[]>();
  const turns = new Map<string, number>();
  const crafts: PlanCraft[] = [];
  for (const { step, need, crafts: times } of inWorkingOrder(pooled)) {
    const { entryId, recipe } = step;
    if (!recipe || isFutile(step)) {
      addTo(toGather, entryId, need);
      if (recipe) futile.set(entryId, loopsThrough(step));
      continue;
    }
    const craft = line(entryId, need, fromStock.get(step));
    addTo(turns, entryId, 1);
    crafts.push({ ...craft, key: `${turns.get(entryId)}:${entryId}`, recipe, times });
    const extra = times * recipe.outputQty - craft.short;
    if (extra > 0 && Number.isSafeInteger(need)) addTo(leftovers, entryId, extra);
  }

  const materials = sortBy(
    [...toGather].map(([entryId, needed]) => line(entryId, needed, stock.get(entryId))),
    ({ name }) => fold(name),
  );
  return {
    goals,
    materials,
    missing: materials.filter(({ short }) => short > 0),
    crafts,
    leftovers: [...leftovers].map(([entryId, amount]) => ({ entryId, amount })),
    futile,
    stop: gravestStop(pooled.map(({ step }) => step)),
  };
}

/** Stage by stage from the raw materials up, and within a stage one station after another. */
function inWorkingOrder<Item extends { step: Step }>(items: Item[]) {
  const stageOf: (step: Step) => number = memoize(({ parts }: Step) =>
    parts.reduce((stage, { step }) => Math.max(stage, stageOf(step) + 1), 0),
  );
  return sortBy(items.reverse(), [
    ({ step }) => stageOf(step),
    ({ step }) => step.recipe?.station ?? '',
  ]);
}

/** What carrying out a craft does to the player's stock. */
export function stockChanges({ entryId, recipe, times }: PlanCraft) {
  const used = new Map<string, number>();
  for (const ingredient of recipe.ingredients) {
    addTo(used, ingredient.entryId, ingredient.qty * times);
  }
  return [
    ...[...used].map(([usedId, amount]) => ({ entryId: usedId, amount: -amount })),
    { entryId, amount: recipe.outputQty * times },
  ];
}
