import { Row, Tick } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { nameOf } from '@/lib/crafting/recipes';
import { formatCount } from '@/lib/format';
import type { Recipe } from '@/lib/schema';

import { EntryWell } from './EntryWell';

interface Props {
  recipe: Recipe;
  chosen: boolean;
  onPress: () => void;
}

/** One of an entry's recipes as a radio button, told apart by its label or else its ingredients. */
export function RecipeOption({ recipe, chosen, onPress }: Props) {
  const catalog = useCatalog();
  const { label, station, outputQty, ingredients } = recipe;
  const takes = ingredients
    .map(({ entryId, qty }) => `${formatCount(qty)} ${nameOf(catalog, entryId)}`)
    .join(', ');
  const makes = `Makes ${formatCount(outputQty)}${station ? ` · ${station}` : ''}`;
  return (
    <Row
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      leading={<EntryWell entry={catalog.entry(ingredients[0]?.entryId)} />}
      title={label || takes}
      detail={label ? `${takes}\n${makes}` : makes}
      lines={5}
      trailing={<Tick checked={chosen} tone="accent" />}
    />
  );
}
