import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { makePlan, type Plan } from '@/lib/crafting/plan';
import { perCatalog } from '@/lib/perCatalog';
import { selectChosenRecipes, selectGathered, selectOwned, selectPlanItems } from '@/store/plan';

import { useCatalog } from './useCatalog';
import { useAppSelector } from './useStore';

const planSelector = perCatalog((catalog) =>
  createSelector(
    [selectPlanItems, selectOwned, selectGathered, selectChosenRecipes],
    (items, owned, gathered, chosen) => makePlan(catalog, { items, owned, gathered, chosen }),
    { memoize: lruMemoize },
  ),
);

/** The craft plan, worked out once for each change however many screens show it. */
export function usePlan(): Plan {
  return useAppSelector(planSelector(useCatalog()));
}
