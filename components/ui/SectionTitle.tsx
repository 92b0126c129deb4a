import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { space } from '@/constants/metrics';

import { Text } from './Text';

interface Props {
  title: string;
  /** A count or a control at the line's end. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The small capitals above a group, or at the top of a card. */
export function SectionTitle({ title, children, style }: Props) {
  return (
    <View style={[styles.line, style]}>
      <Text role="heading" variant="capitals" tone="accent" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  title: { flex: 1 },
});
