import clamp from 'lodash/clamp';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card, EmptyState, ScreenList, Text, useTheme, Well } from '@/components/ui';
import { readableOn } from '@/constants/colour';
import { COLUMN_WIDTH, corner, space, stroke, wellSize } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import type { ColouredCategory } from '@/lib/catalog';
import { countOf, formatCount } from '@/lib/format';

type OnPick = (categoryId: string) => void;

/** A tile has room for a word such as "Consumables", at any text size. */
const LONG_WORD = 108;

export function CategoryGrid({ onPick }: { onPick: OnPick }) {
  const catalog = useCatalog();
  const { width, fontScale } = useWindowDimensions();
  const columns = Math.floor(Math.min(width, COLUMN_WIDTH) / (LONG_WORD * fontScale + space.wider));
  return (
    <View style={styles.grid}>
      <ScreenList
        data={catalog.entryCategories()}
        numColumns={clamp(columns, 1, 3)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CategoryTile category={item} onPick={onPick} />}
        ListEmptyComponent={
          <EmptyState
            glyph="bookshelf"
            title="No entries yet"
            detail="The game data has none. You can check for an update on the Saved tab."
          />
        }
      />
    </View>
  );
}

function CategoryTile({ category, onPick }: { category: ColouredCategory; onPick: OnPick }) {
  const { washOf } = useTheme();
  const count = useCatalog().entriesIn(category.id).length;
  const tint = washOf(category.colour);
  return (
    <Card
      aria-label={`${category.name}, ${countOf(count, 'entry', 'entries')}`}
      onPress={() => onPick(category.id)}
      style={styles.tile}
    >
      <Well glyph={category.icon} colour={category.colour} />
      <Text variant="strong" numberOfLines={2}>
        {category.name}
      </Text>
      <View style={[styles.count, { backgroundColor: tint }]}>
        <Text variant="label" colour={readableOn(category.colour, tint)}>
          {formatCount(count)}
        </Text>
      </View>
    </Card>
  );
}

const HALF_GAP = space.xs + stroke.thin;

const styles = StyleSheet.create({
  grid: { flex: 1, marginHorizontal: -HALF_GAP, marginTop: -space.xs },
  tile: {
    flexGrow: 1,
    gap: space.xs,
    margin: HALF_GAP,
    padding: space.md,
    paddingBottom: space.sm + space.hair,
  },
  count: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: wellSize.lg + space.xs,
    height: wellSize.lg,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingBottom: space.sm,
    borderTopRightRadius: corner.card - stroke.thin,
    borderBottomLeftRadius: wellSize.lg,
  },
});
