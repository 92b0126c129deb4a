import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout, Tap, Text, Tick } from '@/components/ui';
import { space, TOUCH_TARGET } from '@/constants/metrics';
import { useIsObjectiveDone } from '@/hooks/useQuests';
import type { Objective } from '@/lib/schema';

import { Confetti } from './Confetti';
import { useTicking } from './useTicking';

interface Props {
  objective: Objective;
  /** Its step number, shown in the empty ring. */
  number?: number;
  /** Stressed as the step to do now. */
  next?: boolean;
  lines?: number;
  onToggle?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An objective as a checkbox, the whole row of which is the target. */
export function ObjectiveCheck({ objective, number, next, lines, onToggle, style }: Props) {
  const done = useIsObjectiveDone(objective);
  const { toggle } = useTicking(objective.questId);
  const [wasLast, setWasLast] = useState(false);
  if (wasLast && !done) setWasLast(false);
  const ringTone = next ? 'accent' : 'muted';
  return (
    <Tap
      role="checkbox"
      aria-label={objective.text}
      aria-checked={done}
      onPress={() => {
        onToggle?.();
        setWasLast(toggle(objective.id));
      }}
      style={[styles.row, style]}
    >
      <View aria-hidden style={styles.box}>
        <Text variant="figure" tone={ringTone} allowFontScaling={false} style={styles.number}>
          {number}
        </Text>
        <Tick checked={done} ringTone={ringTone} />
        {wasLast && <Confetti />}
      </View>
      <Text
        variant="strong"
        tone={done ? 'muted' : 'text'}
        numberOfLines={lines}
        style={[layout.fill, done && styles.struck]}
      >
        {objective.text}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  // As tall with one line as with two.
  row: {
    minHeight: TOUCH_TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
  },
  box: { alignItems: 'center', justifyContent: 'center' },
  number: { position: 'absolute' },
  // Not lighter as well, or a tick could wrap the text anew and move the rows below.
  struck: { textDecorationLine: 'line-through' },
});
