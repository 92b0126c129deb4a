import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Text, useFootGap, useTheme } from '@/components/ui';
import { NARROW_WIDTH, space } from '@/constants/metrics';

import { LaunchPicture } from './LaunchPicture';

/** The picture and the app's name, above whatever the launch has to say. */
export function LaunchFrame({ children }: { children: ReactNode }) {
  const { colours } = useTheme();
  const paddingBottom = useFootGap() + space.sm;
  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: colours.backdrop[0] }}
      contentContainerStyle={styles.page}
    >
      <LaunchPicture />
      <View role="main" style={[styles.words, { paddingBottom }]}>
        <View>
          <Text variant="capitals" tone="accent" centred>
            Unofficial game companion
          </Text>
          <Text role="heading" variant="display" centred>
            Wildmark
          </Text>
        </View>
        <View style={styles.message}>{children}</View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  words: {
    width: '100%',
    maxWidth: NARROW_WIDTH + space.widest,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.xxl,
    paddingTop: space.sm,
  },
  // Room for progress or a failure alike, so that the picture holds still between them.
  message: { minHeight: 3 * space.widest, justifyContent: 'center', gap: space.lg },
});
