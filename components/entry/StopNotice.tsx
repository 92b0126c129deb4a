import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui';
import { space } from '@/constants/metrics';
import { MAX_DEPTH, type Stop } from '@/lib/crafting/walk';

const LOOPS = 'Recipe loops; totals partial.';

const NOTICES = {
  loop: { message: LOOPS },
  tangle: {
    message: LOOPS,
    detail: 'There are too many loops to follow, so totals stop where they begin.',
  },
  depth: { message: `Recipe is more than ${MAX_DEPTH} steps deep; totals partial.` },
};

/** What a row says when its entry has a recipe that is not followed. */
export const STOP_NOTES: Record<Stop, string> = {
  loop: 'Loops back here',
  tangle: 'Loops begin here',
  depth: 'Can be broken down further',
};

export function StopNotice({ stop }: { stop: Stop }) {
  return <Banner icon="warning" tone="warning" {...NOTICES[stop]} style={styles.notice} />;
}

const styles = StyleSheet.create({
  notice: { marginVertical: space.xs },
});
