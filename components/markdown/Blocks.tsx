import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph, layout, Picture, Text, useTheme } from '@/components/ui';
import { withAlpha } from '@/constants/colour';
import { corner, iconSize, space, stroke } from '@/constants/metrics';
import { MONOSPACE } from '@/constants/type';
import { imageKeyOf } from '@/lib/markdown';

import { familyOf, VoiceContext, type Voice } from './voice';

interface Props {
  children: ReactNode;
}

export function Amended({ children, ...changes }: Props & Partial<Voice>) {
  return <VoiceContext value={{ ...use(VoiceContext), ...changes }}>{children}</VoiceContext>;
}

/** Blocks one under another. */
export function Flow({ children }: Props) {
  return <View style={{ gap: space[use(VoiceContext).setting.gap] }}>{children}</View>;
}

export function Heading({ level, children }: Props & { level: number }) {
  const { headings } = use(VoiceContext).setting;
  return (
    <View accessible role="heading" style={styles.heading}>
      <Amended bold lettering={headings[level - 1] ?? headings[2]}>
        {children}
      </Amended>
    </View>
  );
}

export function Quote({ children }: Props) {
  const { colours } = useTheme();
  return (
    <View style={[styles.quote, { borderColor: colours.accent }]}>
      <Amended italic>
        <Flow>{children}</Flow>
      </Amended>
    </View>
  );
}

export function List({ children }: Props) {
  return (
    <View role="list" style={styles.tight}>
      {children}
    </View>
  );
}

export function ListItem({ mark, children }: Props & { mark: string }) {
  const { setting } = use(VoiceContext);
  return (
    <View role="listitem" style={styles.item}>
      <Text
        variant={setting.body}
        tone={setting.faded}
        style={[styles.mark, familyOf({ setting, bold: true })]}
      >
        {mark}
      </Text>
      <View style={[layout.fill, styles.tight]}>{children}</View>
    </View>
  );
}

export function CodeBlock({ code }: { code: string }) {
  const { colours } = useTheme();
  const { ink, line } = use(VoiceContext).setting;
  return (
    <View style={[styles.block, { backgroundColor: withAlpha(colours[line], 0.5) }]}>
      <Text variant="control" tone={ink} style={styles.code}>
        {code.trimEnd()}
      </Text>
    </View>
  );
}

export function Figure({ src, alt, title }: { src?: string; alt?: string; title?: string }) {
  const { faded } = use(VoiceContext).setting;
  const imageKey = imageKeyOf(src ?? '');
  if (!imageKey) return null;
  return (
    <View style={styles.figure}>
      <Picture imageKey={imageKey} label={alt || 'Illustration'} />
      {Boolean(title) && (
        <Text variant="caption" tone={faded} centred>
          {title}
        </Text>
      )}
    </View>
  );
}

export function Rule() {
  const { colours } = useTheme();
  const line = <View style={[styles.line, { backgroundColor: colours.parchmentEdge }]} />;
  return (
    <View style={layout.row}>
      {line}
      <Glyph name="rhombus-split" size={iconSize.xs} colour={colours.fadedInk} />
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  // Nearer to what it heads than to what went before.
  heading: { marginTop: space.xs, marginBottom: -space.xs },
  quote: { borderLeftWidth: stroke.bar - stroke.thin, paddingLeft: space.md },
  tight: { gap: space.xs },
  item: { flexDirection: 'row', gap: space.sm },
  mark: { minWidth: space.lg, textAlign: 'center' },
  block: { padding: space.md, borderRadius: corner.md },
  code: { fontFamily: MONOSPACE },
  figure: { gap: space.sm, paddingVertical: space.xs },
  line: { flex: 1, height: stroke.thin },
});
