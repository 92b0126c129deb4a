import { StyleSheet, View } from 'react-native';

import { NumberField, Text, useTheme } from '@/components/ui';
import { corner, space, stroke, TOUCH_TARGET, wellSize } from '@/constants/metrics';
import { useAppDispatch } from '@/hooks/useStore';
import { formatAmount, MOST_TYPED } from '@/lib/crafting/amounts';
import type { PlanLine } from '@/lib/crafting/plan';
import { setOwned } from '@/store/plan';

/** The look of a number that can be typed over. */
export function useFieldLook() {
  const { colours } = useTheme();
  return [styles.field, { backgroundColor: colours.card, borderColor: colours.border }];
}

/** "3 / 9": how many the player has, which they can type, and how many the plan takes. */
export function HaveChip({ entryId, name, owned, needed, short }: Omit<PlanLine, 'entry'>) {
  const { colours, washOf } = useTheme();
  const dispatch = useAppDispatch();
  const look = useFieldLook();
  const ground = short === 0 ? washOf(colours.done) : colours.raised;
  return (
    <View style={[styles.chip, { backgroundColor: ground }]}>
      <NumberField
        // The list reuses its rows, and what is being typed must not pass to another entry.
        key={entryId}
        label={`${name} owned`}
        value={owned}
        min={0}
        max={MOST_TYPED}
        onChange={(amount) => dispatch(setOwned(entryId, amount))}
        style={[look, short === 0 && { borderColor: colours.done }]}
      />
      <Text variant="figure" tone={short === 0 ? 'done' : 'muted'} centred style={styles.need}>
        / {formatAmount(needed)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', borderRadius: corner.md },
  field: { borderWidth: stroke.thick, borderRadius: corner.md },
  need: { minWidth: TOUCH_TARGET, maxWidth: wellSize.xl, paddingHorizontal: space.xs + space.hair },
});
