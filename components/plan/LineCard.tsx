import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '@/components/ui';
import { corner, space } from '@/constants/metrics';

/** The slim card under each row of the plan. */
export function LineCard(props: Omit<ViewProps, 'style'>) {
  return <Card style={styles.card} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    marginBottom: space.sm,
    paddingVertical: space.hair,
    paddingHorizontal: space.sm,
    borderRadius: corner.lg,
  },
});
