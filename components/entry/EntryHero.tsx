import { StyleSheet, View } from 'react-native';

import { Badge, Card, Text, useIsNarrow, useTheme } from '@/components/ui';
import { wash } from '@/constants/colour';
import { corner, space, stroke, wellSize } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import type { Entry } from '@/lib/schema';
import { tierTitle } from '@/lib/tiers';

import { EntryWell } from './EntryWell';

/** A name that would break inside a word, or run past three lines, in the title's lettering. */
const UNWIELDY = /\S{13}|.{32}/;
const TINT = { edge: 0.55, corner: 0.08 };

/** An entry's picture, name, tier and description, on a card edged in its tier's colour. */
export function EntryHero({ entry }: { entry: Entry }) {
  const { colours } = useTheme();
  const narrow = useIsNarrow();
  const tier = useCatalog().tier(entry.tier);
  const tinted = (strength: number) => wash(tier.colour, colours.card, strength);
  return (
    <Card style={[styles.card, { borderColor: tinted(TINT.edge) }]}>
      <View style={[styles.corner, { backgroundColor: tinted(TINT.corner) }]} />
      <View style={styles.top}>
        <EntryWell entry={entry} size={narrow ? 'xl' : 'hero'} />
        <View style={styles.words}>
          <Text role="heading" variant={narrow || UNWIELDY.test(entry.name) ? 'heading' : 'title'}>
            {entry.name}
          </Text>
          <Badge label={tierTitle(tier)} colour={tier.colour} style={styles.tier} />
        </View>
      </View>
      {entry.description !== '' && <Text tone="muted">{entry.description}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, borderWidth: stroke.thick },
  corner: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: wellSize.hero,
    height: wellSize.hero,
    borderTopRightRadius: corner.card - stroke.thick,
    borderBottomLeftRadius: wellSize.hero,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.sm },
  tier: { alignSelf: 'flex-start' },
});
