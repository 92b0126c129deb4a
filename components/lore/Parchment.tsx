import { StyleSheet, View } from 'react-native';

import { Rule } from '@/components/markdown/Blocks';
import { Markdown } from '@/components/markdown/Markdown';
import { Card, Glyph, Text, useTheme } from '@/components/ui';
import { corner, space, stroke, wellSize } from '@/constants/metrics';
import type { LoreNote } from '@/lib/schema';

export function Parchment({ note }: { note: LoreNote }) {
  const { colours } = useTheme();
  return (
    <Card surface="parchment" style={styles.sheet}>
      <View style={[styles.frame, { borderColor: colours.parchmentEdge }]}>
        <View style={styles.head}>
          <Glyph name="feather" size={wellSize.sm} colour={colours.accent} />
          {Boolean(note.group) && (
            <Text variant="capitals" tone="fadedInk" centred>
              {note.group}
            </Text>
          )}
          <Text role="heading" variant="loreTitle" tone="ink" centred style={styles.title}>
            {note.title}
          </Text>
        </View>
        <Rule />
        <Markdown setting="lore" text={note.body} />
      </View>
    </Card>
  );
}

const MARGIN = space.xs + space.hair;

const styles = StyleSheet.create({
  sheet: { padding: MARGIN },
  frame: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
    borderWidth: stroke.thin,
    borderRadius: corner.card - MARGIN,
  },
  head: { alignItems: 'center', gap: space.xs },
  title: { alignSelf: 'stretch' },
});
