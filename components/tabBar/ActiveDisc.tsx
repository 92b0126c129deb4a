import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { AccentFill, Icon, useMotion, useTheme, type IconName } from '@/components/ui';
import { corner, stroke, TAB_BAR } from '@/constants/metrics';

interface Props {
  index: number;
  count: number;
  icon: IconName;
}

/** The raised disc, which slides to the tab in front. */
export function ActiveDisc({ index, count, icon }: Props) {
  const { colours, shadows } = useTheme();
  const motion = useMotion('transform');
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.slot,
        { width: `${100 / count}%`, transform: [{ translateX: `${index * 100}%` }] },
        motion,
      ]}
    >
      <View style={[styles.disc, { backgroundColor: colours.card, boxShadow: shadows.mid }]}>
        <AccentFill style={styles.fill} />
        <Icon name={icon} tone="onAccent" />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', top: -TAB_BAR.rise, alignItems: 'center', pointerEvents: 'none' },
  disc: {
    width: TAB_BAR.disc,
    height: TAB_BAR.disc,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  fill: { inset: stroke.thick + stroke.thin },
});
