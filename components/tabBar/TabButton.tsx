import { Platform, Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Icon, layout, Text, useMotion, type IconName } from '@/components/ui';
import { space } from '@/constants/metrics';
import type { TabName } from '@/lib/routes';

interface Props {
  tab: TabName;
  icon: IconName;
  active: boolean;
  onChoose: (tab: TabName) => void;
}

export function TabButton({ tab, icon, active, onChoose }: Props) {
  const motion = useMotion('transform', 'spring');
  return (
    <Pressable
      // VoiceOver does not announce a lone tab.
      role={Platform.OS === 'ios' ? 'button' : 'tab'}
      aria-label={tab}
      aria-selected={active}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={tab}
      onPress={() => onChoose(tab)}
      style={layout.fill}
    >
      {({ pressed }) => (
        <Animated.View style={[styles.face, pressed && styles.pressed, motion]}>
          {!active && <Icon name={icon} tone="muted" />}
          <Text variant="tiny" tone={active ? 'accent' : 'muted'} allowFontScaling={false}>
            {tab}
          </Text>
        </Animated.View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.hair,
    paddingBottom: space.sm,
    transform: [{ scale: 1 }],
  },
  pressed: { transform: [{ scale: 0.86 }] },
});
