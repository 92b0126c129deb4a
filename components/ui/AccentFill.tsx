import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { corner } from '@/constants/metrics';

import { useTheme } from './ThemeProvider';

/** Fills its pill-shaped parent with the accent's gradient. */
export function AccentFill({ style }: { style?: StyleProp<ViewStyle> }) {
  const { colours } = useTheme();
  return (
    <LinearGradient
      colors={colours.accentFill}
      start={[0, 0]}
      end={[1, 1]}
      style={[styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, borderRadius: corner.pill, overflow: 'hidden' },
});
