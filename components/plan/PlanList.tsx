import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { ReceiptRow } from '@/components/entry/ReceiptRow';
import { Button, ScreenList, SectionTitle, Text, useLastDefined, useToast } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useAppDispatch } from '@/hooks/useStore';
import { formatAmount } from '@/lib/crafting/amounts';
import type { Plan } from '@/lib/crafting/plan';
import { clearPlan } from '@/store/plan';

import { CraftRow } from './CraftRow';
import { GoalRow } from './GoalRow';
import { LineCard } from './LineCard';
import { LineSheet } from './LineSheet';
import { MaterialRow } from './MaterialRow';
import { planRows, type PlanRow } from './planRows';
import { PlanSummary } from './PlanSummary';

export function PlanList({ plan }: { plan: Plan }) {
  const [pickedId, setPickedId] = useState<string>();
  const shownId = useLastDefined(pickedId);
  const pick = (entryId: string) => {
    Keyboard.dismiss();
    setPickedId(entryId);
  };
  return (
    <>
      <ScreenList
        data={planRows(plan)}
        keyExtractor={({ kind, key }) => `${kind}:${key}`}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) => <AnyRow row={item} onPick={pick} />}
        ListHeaderComponent={<PlanSummary plan={plan} />}
        ListFooterComponent={<ClearPlan />}
      />
      {shownId !== undefined && (
        <LineSheet
          plan={plan}
          entryId={shownId}
          open={pickedId !== undefined}
          onClose={() => setPickedId(undefined)}
        />
      )}
    </>
  );
}

function AnyRow({ row, onPick }: { row: PlanRow; onPick: (entryId: string) => void }) {
  switch (row.kind) {
    case 'title':
      return (
        <SectionTitle title={row.title} style={styles.title}>
          <Text variant="caption" tone="muted">
            {row.aside}
          </Text>
        </SectionTitle>
      );
    case 'goal':
      return <GoalRow {...row.line} onPick={onPick} />;
    case 'material':
      return <MaterialRow {...row.line} onPick={onPick} />;
    case 'craft':
      return <CraftRow craft={row.craft} turn={row.turn} onPick={onPick} />;
    case 'leftover':
      return (
        <LineCard testID={`leftover-${row.entryId}`}>
          <ReceiptRow entryId={row.entryId} amount={formatAmount(row.amount)} />
        </LineCard>
      );
  }
}

function ClearPlan() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  return (
    <Button
      kind="plain"
      tone="danger"
      icon="trash-outline"
      label="Clear plan"
      onPress={() => toast({ message: 'Plan cleared', undo: dispatch(clearPlan()) })}
      style={styles.clear}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: space.md, paddingBottom: space.sm, paddingHorizontal: space.xs },
  clear: { marginTop: space.md },
});
