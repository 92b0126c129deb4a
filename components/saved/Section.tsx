import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Card, SectionTitle } from '@/components/ui';
import { space } from '@/constants/metrics';

export function Sections(props: Omit<ViewProps, 'style'>) {
  return <View style={styles.sections} {...props} />;
}

export function Section({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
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
  sections: { gap: space.md },
  section: { gap: space.sm },
  title: { marginTop: space.sm },
  group: { paddingVertical: space.sm },
});
