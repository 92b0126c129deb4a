import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/metrics';

import { Text } from './Text';
import { Well } from './Well';

interface Props {
  /** A MaterialCommunityIcons name. */
  glyph: string;
  title: string;
  detail?: string;
  /** Inside a card or a sheet, instead of filling a screen. */
  compact?: boolean;
  /** What to do next: usually one button. */
  children?: ReactNode;
}

export function EmptyState({ glyph, title, detail, compact, children }: Props) {
  return (
    <View style={[styles.state, compact && styles.compact]}>
      <Well glyph={glyph} size={compact ? 'lg' : 'xl'} />
      <View style={styles.words}>
        <Text variant={compact ? 'label' : 'heading'} centred>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant={compact ? 'caption' : 'body'} tone="muted" centred>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.wide,
  },
  compact: { gap: space.md, paddingVertical: space.lg },
  words: { alignSelf: 'stretch', gap: space.xs },
});
