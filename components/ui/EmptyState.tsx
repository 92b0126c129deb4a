import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NARROW_WIDTH, space } from '@/constants/metrics';

import { Card } from './Card';
import { useIsNarrow } from './layout';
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
  const narrow = useIsNarrow();
  return (
    // On a card, since the backdrop would swallow the washes of its icon and its button.
    <Card surface={compact ? 'bare' : 'card'} style={[styles.state, compact && styles.compact]}>
      <Well glyph={glyph} size={compact || narrow ? 'lg' : 'xl'} />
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
      {children ? <View style={styles.next}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.lg,
    padding: space.xxl,
  },
  compact: { gap: space.md, padding: space.lg },
  words: { alignSelf: 'stretch', gap: space.xs },
  next: { width: '100%', maxWidth: NARROW_WIDTH },
});
