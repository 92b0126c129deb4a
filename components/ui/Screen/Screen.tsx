import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { withAlpha } from '@/constants/colour';
import { corner, TAB_BAR } from '@/constants/metrics';

import { layout, useFootGap } from '../layout';
import { useTheme } from '../ThemeProvider';

/** The backdrop of every screen but the map, with its children in a column clear of the notch. */
export function Screen({ children }: { children: ReactNode }) {
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const mistHeight = useFootGap() + TAB_BAR.height;
  const [, foot] = colours.backdrop;
  return (
    <LinearGradient colors={colours.backdrop} style={styles.backdrop}>
      <View style={[styles.sun, { backgroundColor: colours.sun }]} />
      <KeyboardAvoidingView
        // Edge to edge, Android no longer resizes the window. On iOS the scroll views inset themselves.
        enabled={Platform.OS === 'android'}
        behavior="padding"
        style={[layout.fill, layout.column, { paddingTop: top }]}
      >
        {children}
      </KeyboardAvoidingView>
      <LinearGradient
        colors={[withAlpha(foot, 0), withAlpha(foot, 0.9), foot]}
        style={[styles.mist, { height: mistHeight }]}
      />
    </LinearGradient>
  );
}

const SUN = 156;

const styles = StyleSheet.create({
  backdrop: { flex: 1, overflow: 'hidden' },
  // What scrolls under the tab bar fades out.
  mist: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  // Three of its corners meet the screen's, so that nothing overflows for a browser to scroll to.
  sun: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: SUN,
    height: SUN,
    borderBottomLeftRadius: corner.pill,
  },
});
