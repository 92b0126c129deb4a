import { StyleSheet } from 'react-native';

import { NumberField, RoundButton, useToast } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useAppDispatch } from '@/hooks/useStore';
import { MOST_TYPED } from '@/lib/crafting/amounts';
import type { PlanLine } from '@/lib/crafting/plan';
import { formatCount } from '@/lib/format';
import { setPlanQuantity } from '@/store/plan';

import { useFieldLook } from './HaveChip';
import { LineCard } from './LineCard';
import { LineHead } from './LineHead';

interface Props extends PlanLine {
  onPick: (entryId: string) => void;
}

export function GoalRow({ entryId, entry, name, needed, owned, onPick }: Props) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const look = useFieldLook();
  const setQuantity = (quantity: number) => dispatch(setPlanQuantity(entryId, quantity));
  return (
    <LineCard testID={`goal-${entryId}`}>
      <LineHead
        entry={entry}
        title={name}
        detail={owned > 0 && `You have ${formatCount(owned)}`}
        onPress={() => onPick(entryId)}
      >
        <NumberField
          key={entryId}
          label={`${name} to make`}
          value={needed}
          min={1}
          max={MOST_TYPED}
          onChange={setQuantity}
          style={look}
        />
        <RoundButton
          kind="bare"
          tone="muted"
          icon="trash-outline"
          label={`Remove ${name}`}
          onPress={() => toast({ message: `Removed ${name}`, undo: setQuantity(0) })}
          style={styles.remove}
        />
      </LineHead>
    </LineCard>
  );
}

const styles = StyleSheet.create({
  remove: { marginHorizontal: -space.sm },
});
