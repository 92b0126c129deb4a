import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { StyleSheet, View } from 'react-native';

import { EntryRow } from '@/components/entry/EntryRow';
import { EntryWell } from '@/components/entry/EntryWell';
import { ShowAllInSheet } from '@/components/lists/ShowAll';
import { Card, layout, Row, SheetList, Text, useIsNarrow, useTheme, Well } from '@/components/ui';
import { readableOn } from '@/constants/colour';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { useAppSelector } from '@/hooks/useStore';
import type { Entry } from '@/lib/schema';
import { tierName } from '@/lib/tiers';
import { selectFavourites } from '@/store/favourites';

import { RowGroup, Section } from './Section';

export function Favourites() {
  const catalog = useCatalog();
  const columns = useIsNarrow() ? 2 : 3;
  const { count, newest, all } = useAppSelector((state) => selectFavourites(state, catalog));
  return (
    <Section title="Favourites">
      {count === 0 && <NoFavourites />}
      {chunk(newest, columns).map((line, index) => (
        <View key={index} style={styles.line}>
          {times(columns, (column) => (
            <View key={column} style={layout.fill}>
              {line[column] && <Tile key={line[column].id} entry={line[column]} />}
            </View>
          ))}
        </View>
      ))}
      {count > newest.length && (
        <ShowAllInSheet title="Favourites" count={count}>
          <EntryList entries={all} />
        </ShowAllInSheet>
      )}
    </Section>
  );
}

function EntryList({ entries }: { entries: () => Entry[] }) {
  return <SheetList data={entries()} renderItem={({ item }) => <EntryRow entry={item} />} />;
}

function Tile({ entry }: { entry: Entry }) {
  const { colours } = useTheme();
  const open = useOpen();
  const tier = useCatalog().tier(entry.tier);
  return (
    <Card
      testID={`favourite-${entry.id}`}
      onPress={() => open({ name: 'Entry', params: { id: entry.id } })}
      style={styles.tile}
    >
      <EntryWell entry={entry} size="lg" />
      <View style={styles.words}>
        <Text variant="control" centred numberOfLines={2}>
          {entry.name}
        </Text>
        <Text
          variant="tiny"
          centred
          numberOfLines={1}
          colour={readableOn(tier.colour, colours.card)}
        >
          {tierName(tier)}
        </Text>
      </View>
    </Card>
  );
}

function NoFavourites() {
  const { colours } = useTheme();
  const open = useOpen();
  return (
    <RowGroup>
      <Row
        leading={<Well glyph="star" colour={colours.star} />}
        title="No favourites yet"
        detail="Star one in the Database."
        onPress={() => open({ name: 'Database' })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.md },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.md,
  },
  words: { flexGrow: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
