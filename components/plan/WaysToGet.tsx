import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RecipeOption } from '@/components/entry/RecipeOption';
import { Row, SectionTitle, SheetList, Tick, Well } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useRecipes } from '@/hooks/useRecipes';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { recipesOf } from '@/lib/crafting/recipes';
import type { Recipe } from '@/lib/schema';
import { chooseRecipe, selectGathered, setGathered } from '@/store/plan';

interface Props {
  entryId: string;
  /** The ingredients through which its recipe only leads back to itself. */
  loopsThrough: string[] | undefined;
  /** Goes above the choices, and scrolls with them. */
  children: ReactNode;
}

/** A sheet's list of the ways to get an entry: gathering it, or any of its recipes. */
export function WaysToGet({ entryId, loopsThrough, children }: Props) {
  const catalog = useCatalog();
  const dispatch = useAppDispatch();
  const recipeOf = useRecipes();
  const byChoice = useAppSelector((state) => selectGathered(state).has(entryId));
  const gathered = byChoice || loopsThrough !== undefined;
  const recipes = recipesOf(catalog, entryId);
  const current = recipeOf(entryId);

  const craftBy = (recipe: Recipe) => {
    dispatch(setGathered(entryId, false));
    if (recipe !== current) dispatch(chooseRecipe(entryId, recipe.id));
    // Something in a loop has to be gathered: if not this entry, then what it is made of.
    else loopsThrough?.forEach((id) => dispatch(setGathered(id, true)));
  };

  const gatherInstead = recipes.length > 0 && (
    <>
      <SectionTitle title="How to get it" style={styles.title} />
      <Row
        role="radio"
        aria-label="Gather instead"
        aria-checked={gathered}
        onPress={() => dispatch(setGathered(entryId, true))}
        leading={<Well glyph="basket" />}
        title="Gather instead"
        detail={loopsThrough ? 'Its recipe only leads back to itself' : 'Find, loot or buy it'}
        trailing={<Tick checked={gathered} tone="accent" />}
      />
    </>
  );
  return (
    <SheetList
      data={recipes}
      keyExtractor={(_, index) => String(index)}
      renderItem={({ item }) => (
        <RecipeOption
          recipe={item}
          chosen={!gathered && item === current}
          onPress={() => craftBy(item)}
        />
      )}
      ListHeaderComponent={
        <>
          {children}
          {gatherInstead}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.md, marginBottom: space.xs },
});
