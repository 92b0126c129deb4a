import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, SectionTitle } from '@/components/ui';
import { space } from '@/constants/metrics';

interface Props {
  title: string;
  /** A count or a control beside the title. */
  aside?: ReactNode;
  children: ReactNode;
}

export function TitledCard({ title, aside, children }: Props) {
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <SectionTitle title={title} style={styles.title}>
        {aside}
      </SectionTitle>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  title: { minHeight: space.xxl, marginBottom: space.xs },
});
