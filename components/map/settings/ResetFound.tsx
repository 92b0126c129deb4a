import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Chip, ChipRow, SectionTitle, Text, useConfirm, useToast } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { countOf, formatCount } from '@/lib/format';
import { resetFound, selectFoundTotal, setFound } from '@/store/found';
import { selectFoundByCategory } from '@/store/tally';

/** Clears the found marks of every category, or of one whose things have grown back. */
export function ResetFound({ onDone }: { onDone: () => void }) {
  const catalog = useCatalog();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const total = useAppSelector(selectFoundTotal);
  const byCategory = useAppSelector((state) => selectFoundByCategory(state, catalog));
  const [chosenId, setChosenId] = useState<string>();

  const foundIn = (id: string | undefined) =>
    id === undefined ? total : (byCategory.get(id) ?? 0);
  const categories = catalog.markerCategories().filter(({ id }) => foundIn(id) > 0);
  const chosen = categories.find(({ id }) => id === chosenId);

  const reset = async () => {
    const marks = countOf(foundIn(chosen?.id), 'found mark');
    const message = `${marks} in ${chosen?.name ?? 'all categories'} will be cleared.`;
    if (
      !(await confirm({ title: 'Reset found marks?', message, action: 'Reset', glyph: 'restore' }))
    )
      return;
    const ids = chosen && catalog.markersIn(chosen.id).map(({ id }) => id);
    toast({
      message: `${marks} cleared`,
      undo: dispatch(ids ? setFound(ids, false) : resetFound()),
    });
    onDone();
  };

  return (
    <View style={styles.section}>
      <SectionTitle title="Found marks" />
      {categories.length > 0 ? (
        <ChipRow style={styles.scopes}>
          {[undefined, ...categories].map((category) => (
            <Chip
              key={category?.id ?? ''}
              role="radio"
              label={category?.name ?? 'All'}
              count={formatCount(foundIn(category?.id))}
              checked={category === chosen}
              onPress={() => setChosenId(category?.id)}
            />
          ))}
        </ChipRow>
      ) : (
        <Text variant="caption" tone="muted">
          Nothing on the map is marked as found.
        </Text>
      )}
      <Button
        compact
        kind="tinted"
        tone="danger"
        icon="refresh"
        label="Reset found marks"
        disabled={total === 0}
        onPress={reset}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
  scopes: { marginHorizontal: -space.lg, marginVertical: -space.xs },
});
