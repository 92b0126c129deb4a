import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { corner, stroke } from '@/constants/metrics';
import type { Tone } from '@/constants/theme';

import { Icon } from './Icon';
import { useTheme } from './ThemeProvider';
import { useMotion } from './useMotion';

interface Props {
  checked: boolean;
  /** The disc when checked. */
  tone?: Tone;
  /** The ring when not. */
  ringTone?: Tone;
}

const SIDE = 28;

/** The look of a checkbox. The row round it is the control. */
export function Tick({ checked, tone = 'done', ringTone = 'muted' }: Props) {
  const { colours } = useTheme();
  const pop = useMotion('all', 'spring');
  return (
    <View aria-hidden style={[styles.ring, { borderColor: colours[checked ? tone : ringTone] }]}>
      <Animated.View
        style={[
          styles.disc,
          { backgroundColor: colours[tone] },
          checked ? styles.shown : styles.hidden,
          pop,
        ]}
      >
        <Icon name="checkmark-sharp" size="sm" colour={colours.card} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIDE, height: SIDE, borderRadius: corner.pill, borderWidth: stroke.thick },
  disc: {
    position: 'absolute',
    inset: -stroke.thick,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  shown: { opacity: 1, transform: [{ scale: 1 }] },
  hidden: { opacity: 0, transform: [{ scale: 0.4 }] },
});
