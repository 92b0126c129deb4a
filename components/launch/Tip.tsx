import random from 'lodash/random';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Appear, Card, layout, Text, Well } from '@/components/ui';
import { space } from '@/constants/metrics';

const TIPS = [
  ['treasure-chest', 'Mark what you loot as Found, then hide it to see what is left.'],
  ['anvil', 'A roll-up totals the raw materials for any number of crafts.'],
  ['map-marker-plus', 'Press and hold anywhere on the map to drop a pin of your own.'],
  ['flag-checkered', 'Tap an objective to tick it. Tap it again if your thumb slipped.'],
  ['cloud-download', 'Going out of signal? Download the whole map from Saved.'],
] as const;

const SHOWN_MS = 7000;

export function Tip() {
  const [turn, setTurn] = useState(() => random(TIPS.length - 1));
  useEffect(() => {
    const timer = setInterval(() => setTurn((last) => (last + 1) % TIPS.length), SHOWN_MS);
    return () => clearInterval(timer);
  }, []);

  const [glyph, words] = TIPS[turn] ?? TIPS[0];
  return (
    <Card>
      <Appear key={turn} style={[layout.row, styles.tip]}>
        <Well glyph={glyph} />
        <View style={layout.fill}>
          <Text variant="capitals" tone="accent">
            Tip
          </Text>
          <Text variant="control">{words}</Text>
        </View>
      </Appear>
    </Card>
  );
}

const styles = StyleSheet.create({ tip: { gap: space.md } });
