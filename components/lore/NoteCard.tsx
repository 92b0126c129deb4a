import { StyleSheet, View } from 'react-native';

import { FoundToggle } from '@/components/map/marker/FoundToggle';
import { Card, Icon, layout, Stressed, Tap, Text } from '@/components/ui';
import { space } from '@/constants/metrics';
import { face } from '@/constants/type';
import { useCatalog } from '@/hooks/useCatalog';
import { useFoundAt } from '@/hooks/useFound';
import { useOpen } from '@/hooks/useOpen';
import { collectibleOf, excerptOf } from '@/lib/lore';
import type { LoreNote } from '@/lib/schema';
import { matchRange, type Query } from '@/lib/search';

export function NoteCard({ note, query }: { note: LoreNote; query: Query }) {
  const open = useOpen();
  const catalog = useCatalog();
  const marker = collectibleOf(catalog, note);
  const found = useFoundAt(marker?.id) !== undefined;
  const region = catalog.marker(note.markerId)?.region;
  return (
    <Card testID={`note-${note.id}`} surface={found ? 'parchment' : 'card'} style={styles.card}>
      <Tap
        onPress={() => open({ name: 'Note', params: { id: note.id } })}
        style={[styles.words, marker && styles.besideTick]}
      >
        <Text variant="loreHeading" tone="ink" numberOfLines={3}>
          <Stressed text={note.title} range={matchRange(note.title, query)} />
        </Text>
        <Text variant="strong" tone="fadedInk" numberOfLines={2} style={styles.excerpt}>
          <Stressed {...excerptOf(note, query)} />
        </Text>
        {Boolean(region) && (
          <View style={styles.place}>
            <Icon name="location" size="xs" tone="accent" />
            <Text variant="caption" tone="fadedInk" numberOfLines={1} style={layout.fill}>
              {region}
            </Text>
          </View>
        )}
      </Tap>
      {marker && (
        <FoundToggle
          compact
          markerId={marker.id}
          accessibilityHint={note.title}
          style={styles.tick}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: 0, marginBottom: space.sm + space.hair },
  words: {
    flex: 1,
    gap: space.hair,
    paddingHorizontal: space.lg,
    paddingVertical: space.md + space.hair,
  },
  besideTick: { paddingRight: 0 },
  excerpt: { fontFamily: face.lore },
  place: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
  tick: { paddingLeft: space.md, paddingRight: space.lg },
});
