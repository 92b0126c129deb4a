import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Tap, Text, Tick } from '@/components/ui';
import { corner, space, TOUCH_TARGET } from '@/constants/metrics';
import { face, lettering } from '@/constants/type';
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
  /** Two lines high whatever its text, so that one objective can take another's place. */
  fixed?: boolean;
  onToggle?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An objective as a checkbox, the whole row of which is the target. */
export function ObjectiveCheck({ objective, number, next, fixed, onToggle, style }: Props) {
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
      style={[styles.row, fixed && styles.fixed, style]}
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
        numberOfLines={fixed ? 2 : undefined}
        style={[styles.text, done && styles.struck]}
      >
        {objective.text}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    borderRadius: corner.lg,
  },
  fixed: { minHeight: 2 * (lettering.strong.lineHeight + space.sm) },
  box: { alignItems: 'center', justifyContent: 'center' },
  number: { position: 'absolute' },
  // One weight in every state, or a tick could wrap the text anew and move the rows below.
  text: { flex: 1, fontFamily: face.semibold },
  struck: { textDecorationLine: 'line-through' },
});
