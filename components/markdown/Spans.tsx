import { openURL } from 'expo-linking';
import { use, type ReactNode } from 'react';
import { StyleSheet, Text as Span } from 'react-native';

import { Text, useTheme, useToast } from '@/components/ui';
import { readableOn } from '@/constants/colour';
import { lettering, MONOSPACE } from '@/constants/type';
import { useOpen } from '@/hooks/useOpen';
import { linkTarget } from '@/lib/markdown';

import { familyOf, VoiceContext } from './voice';

interface Props {
  children: ReactNode;
}

/** A run of words, which the spans below go inside. */
export function Words({ children }: Props) {
  const voice = use(VoiceContext);
  return (
    <Text
      variant={voice.lettering ?? voice.setting.body}
      tone={voice.bold ? voice.setting.boldInk : voice.setting.ink}
      style={[familyOf(voice), { textAlign: voice.align }]}
    >
      {children}
    </Text>
  );
}

/** Emphasis within italics, as in a quote, turns upright. */
export function Emphasis({ strong, children }: Props & { strong?: boolean }) {
  const outer = use(VoiceContext);
  const voice = strong ? { ...outer, bold: true } : { ...outer, italic: !outer.italic };
  return (
    <Span style={familyOf(voice)}>
      <VoiceContext value={voice}>{children}</VoiceContext>
    </Span>
  );
}

export function Struck({ children }: Props) {
  return <Span style={styles.struck}>{children}</Span>;
}

export function Code({ children }: Props) {
  const { colours } = useTheme();
  const { line } = use(VoiceContext).setting;
  return <Span style={[styles.code, { backgroundColor: colours[line] }]}>{children}</Span>;
}

export function Link({ href, children }: Props & { href: string }) {
  const { colours } = useTheme();
  const open = useOpen();
  const toast = useToast();
  const target = linkTarget(href);
  if (!target) return children;
  const follow = () => {
    if (typeof target !== 'string') return open(target);
    openURL(target).catch(() =>
      toast({ message: "Couldn't open the link", detail: target, icon: 'link', tone: 'warning' }),
    );
  };
  const color = readableOn(colours.accent, colours.parchment);
  return (
    <Span role="link" onPress={follow} style={[styles.link, { color }]}>
      {children}
    </Span>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
  code: { fontFamily: MONOSPACE, fontSize: lettering.control.fontSize },
  link: { textDecorationLine: 'underline' },
});
