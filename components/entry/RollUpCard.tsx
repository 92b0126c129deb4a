import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FirstFew } from '@/components/lists/FirstFew';
import { Banner, Button, Stepper } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { useRecipes } from '@/hooks/useRecipes';
import { formatAmount } from '@/lib/crafting/amounts';
import { rollUp, type Material } from '@/lib/crafting/rollUp';
import { createWalker, type Step } from '@/lib/crafting/walk';
import { hasSource } from '@/lib/database/relations';
import type { Entry } from '@/lib/schema';

import { AddToPlan } from './AddToPlan';
import { ReceiptRow } from './ReceiptRow';
import { RecipeTree } from './RecipeTree';
import { TitledCard } from './TitledCard';
import { STOP_NOTES, StopNotice } from './StopNotice';

/** The recipes are walked here, so that a change of quantity only adds up. */
export function RollUpCard({ entry }: { entry: Entry }) {
  const recipeOf = useRecipes();
  return <Totals entry={entry} root={createWalker(recipeOf)(entry.id)} />;
}

function Totals({ entry, root }: { entry: Entry; root: Step }) {
  const [quantity, setQuantity] = useState(1);
  const { materials, stop, pooledOnly } = rollUp(root, quantity);
  return (
    <TitledCard title="Roll-up" aside={<Stepper value={quantity} onChange={setQuantity} />}>
      {stop && <StopNotice stop={stop} />}
      {pooledOnly && (
        <Banner message="Too many branches to round one by one; totals reuse leftovers." />
      )}
      <FirstFew title="Raw materials" few={20} items={materials} row={materialRow} />
      <RecipeTree root={root} quantity={quantity} />
      <View style={styles.actions}>
        <WhereToGather entry={entry} root={root} />
        <AddToPlan entry={entry} quantity={quantity} />
      </View>
    </TitledCard>
  );
}

function materialRow({ entryId, amount, reusing, stop }: Material) {
  const [full, least] = [formatAmount(amount), formatAmount(reusing)];
  const notes = [least !== full && `${least} if you reuse leftovers`, stop && STOP_NOTES[stop]];
  return (
    <ReceiptRow
      testID={`rollup-${entryId}`}
      entryId={entryId}
      amount={full}
      detail={notes.filter(Boolean).join(' · ')}
    />
  );
}

function WhereToGather({ entry, root }: { entry: Entry; root: Step }) {
  const catalog = useCatalog();
  const open = useOpen();
  const gather = rollUp(root, 1)
    .materials.map(({ entryId }) => entryId)
    .filter(hasSource(catalog));
  if (gather.length === 0) return null;
  return (
    <Button
      compact
      kind="tinted"
      icon="map-outline"
      label="Show where to gather"
      onPress={() =>
        open({ name: 'Map', params: { gather, label: `Materials for ${entry.name}` } })
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm, marginVertical: space.xs },
});
