import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card, SectionTitle } from '@/components/ui';
import { space } from '@/constants/metrics';

export function Sections(props: Omit<ViewProps, 'style'>) {
  return <View style={styles.spaced} {...props} />;
}

export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.spaced}>
      {title !== undefined && <SectionTitle title={title} style={styles.title} />}
      {children}
    </View>
  );
}

/** A round group of rows, without dividers. */
export function RowGroup({ children }: { children: ReactNode }) {
  return <Card style={styles.group}>{children}</Card>;
}

const styles = StyleSheet.create({
  spaced: { gap: space.md },
  title: { marginTop: space.sm, marginBottom: -space.xs },
  group: { paddingVertical: space.sm },
});
