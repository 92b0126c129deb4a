import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/metrics';

import { OfflineCard } from './OfflineCard';
import { VersionCard } from './VersionCard';

/** About's part on the content: its version, updates, and the offline copy. */
export function GameData() {
  return (
    <View style={styles.cards}>
      <VersionCard />
      <OfflineCard />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.md } });
