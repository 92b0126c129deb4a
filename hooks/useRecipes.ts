import { recipePicker, type RecipeOf } from '@/lib/crafting/recipes';
import { selectChosenRecipes } from '@/store/plan';

import { useCatalog } from './useCatalog';
import { useAppSelector } from './useStore';

/** Each entry's recipe, by the player's choices. */
export function useRecipes(): RecipeOf {
  const catalog = useCatalog();
  const chosen = useAppSelector(selectChosenRecipes);
  return recipePicker(catalog, chosen);
}
