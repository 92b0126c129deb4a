import { StyleSheet, View } from 'react-native';

import { describeCrafts } from '@/components/entry/describeCrafts';
import { Badge, Button, layout, useToast } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { formatAmount } from '@/lib/crafting/amounts';
import { stockChanges, type PlanCraft } from '@/lib/crafting/plan';
import { nameOf } from '@/lib/crafting/recipes';
import { feelSuccess } from '@/platform/haptics';
import { addOwned, selectOwned } from '@/store/plan';

import { HaveChip } from './HaveChip';
import { LineCard } from './LineCard';
import { LineHead } from './LineHead';

interface Props {
  craft: PlanCraft;
  /** Its place in the working order, from 1. */
  turn: number;
  onPick: (entryId: string) => void;
}

export function CraftRow({ craft, turn, onPick }: Props) {
  const { entryId, entry, name, needed, owned, short, recipe, times } = craft;
  const where = recipe.station ? `\nat ${recipe.station}` : '';
  return (
    <LineCard testID={`step-${entryId}`}>
      <LineHead
        entry={entry}
        title={`${turn}. ${name}`}
        detail={times > 0 ? describeCrafts(recipe, times) + where : 'You have enough'}
        onPress={() => onPick(entryId)}
      >
        <HaveChip entryId={entryId} name={name} needed={needed} owned={owned} short={short} />
      </LineHead>
      {times > 0 && <Ingredients craft={craft} />}
    </LineCard>
  );
}

/** What the craft takes and, once all of that is in hand, a button that turns it into the product. */
function Ingredients({ craft }: { craft: PlanCraft }) {
  const catalog = useCatalog();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const owned = useAppSelector(selectOwned);
  const changes = stockChanges(craft);
  const takes = changes
    .filter(({ amount }) => amount < 0)
    .map(({ entryId, amount }) => ({
      entryId,
      label: `${formatAmount(-amount)} ${nameOf(catalog, entryId)}`,
      inHand: (owned.get(entryId) ?? 0) >= -amount,
    }));
  const carryOut = () => {
    toast({ message: `Crafted ${craft.name}`, undo: dispatch(addOwned(changes)) });
    feelSuccess();
  };
  return (
    <View style={styles.ingredients}>
      <View style={[layout.wrap, styles.badges]}>
        {takes.map(({ entryId, label, inHand }) => (
          <Badge
            key={entryId}
            label={label}
            icon={inHand ? 'checkmark' : undefined}
            tone={inHand ? 'done' : 'muted'}
          />
        ))}
      </View>
      {takes.every(({ inHand }) => inHand) && (
        <Button
          compact
          kind="tinted"
          icon="hammer-outline"
          label="Mark as crafted"
          onPress={carryOut}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ingredients: { gap: space.sm, paddingTop: space.hair, paddingBottom: space.sm },
  badges: { gap: space.xs },
});
