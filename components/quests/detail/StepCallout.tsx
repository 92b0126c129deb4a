import { StyleSheet } from 'react-native';

import { Appear, layout, Tap, Text, useSurface } from '@/components/ui';
import { corner, space, TOUCH_TARGET } from '@/constants/metrics';
import type { StepAtMarker } from '@/lib/quests';

interface Props {
  step: StepAtMarker;
  place: string;
  onPress: () => void;
}

/** Names a pin's objective on the mini-map itself, as its row may be out of sight. */
export function StepCallout({ step: { objective, number }, place, onPress }: Props) {
  const surface = useSurface('floating');
  return (
    <Appear aria-live="polite" style={[styles.place, layout.seeThrough]}>
      <Tap onPress={onPress} style={[styles.pill, surface]}>
        <Text variant="capitals" tone="accent" numberOfLines={1} centred>
          Step {number} · {place}
        </Text>
        <Text variant="control" numberOfLines={1} centred>
          {objective.text}
        </Text>
      </Tap>
    </Appear>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    alignItems: 'center',
  },
  pill: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: corner.lg,
  },
});
