import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FirstFew } from '@/components/lists/FirstFew';
import { Badge, Chip, layout, Sheet, SheetList } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { useAppDispatch } from '@/hooks/useStore';
import { formatCount } from '@/lib/format';
import type { Entry, Recipe } from '@/lib/schema';
import { chooseRecipe } from '@/store/plan';

import { ReceiptRow } from './ReceiptRow';
import { RecipeOption } from './RecipeOption';
import { TitledCard } from './TitledCard';

interface Props {
  entry: Entry;
  recipe: Recipe;
}

export function RecipeCard({ entry, recipe }: Props) {
  return (
    <TitledCard title="Recipe" aside={<RecipeChooser entry={entry} recipe={recipe} />}>
      <FirstFew
        title="Ingredients"
        few={12}
        items={recipe.ingredients}
        row={({ entryId, qty }) => (
          <ReceiptRow
            testID={`ingredient-${entryId}`}
            entryId={entryId}
            amount={`×${formatCount(qty)}`}
          />
        )}
      />
      <View style={[layout.wrap, styles.facts]}>
        {recipe.station ? <Station name={recipe.station} /> : null}
        <Badge icon="layers-outline" label={`Makes ${formatCount(recipe.outputQty)}`} />
      </View>
    </TitledCard>
  );
}

function Station({ name }: { name: string }) {
  const station = useCatalog().entryNamed(name);
  const open = useOpen();
  if (!station) return <Badge icon="hammer-outline" label={name} />;
  return (
    <Chip
      surface="raised"
      icon="hammer-outline"
      label={name}
      aria-label={`Station: ${name}`}
      trailingIcon="chevron-forward"
      onPress={() => open({ name: 'Entry', params: { id: station.id } })}
    />
  );
}

function RecipeChooser({ entry, recipe }: Props) {
  const recipes = useCatalog().recipesFor(entry.id);
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState(false);
  if (recipes.length < 2) return null;

  const place = `${recipes.indexOf(recipe) + 1} of ${recipes.length}`;
  const label = recipe.label ? `${place} · ${recipe.label}` : place;
  const choose = ({ id }: Recipe) => {
    dispatch(chooseRecipe(entry.id, id));
    setOpen(false);
  };
  return (
    <View style={styles.chooser}>
      <Chip
        surface="raised"
        label={label}
        aria-label={`Choose recipe: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        onClose={() => setOpen(false)}
        eyebrow={entry.name}
        title="Choose a recipe"
        scrolls={false}
      >
        <SheetList
          data={recipes}
          keyExtractor={(_, index) => String(index)}
          renderItem={({ item }) => (
            <RecipeOption recipe={item} chosen={item === recipe} onPress={() => choose(item)} />
          )}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { marginTop: space.xs, justifyContent: 'space-between' },
  chooser: { maxWidth: '72%' },
});
