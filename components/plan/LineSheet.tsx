import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';

import { EntryWell } from '@/components/entry/EntryWell';
import { Button, Chip, layout, Sheet, Stepper, Text } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { useAppDispatch } from '@/hooks/useStore';
import { formatAmount, MOST_TYPED } from '@/lib/crafting/amounts';
import type { Plan } from '@/lib/crafting/plan';
import { nameOf } from '@/lib/crafting/recipes';
import { hasSource } from '@/lib/database/relations';
import type { Destination } from '@/lib/routes';
import { setOwned } from '@/store/plan';

import { WaysToGet } from './WaysToGet';

interface Props {
  plan: Plan;
  entryId: string;
  open: boolean;
  onClose: () => void;
}

/** All that the player can do about one row: count it, choose how to get it, or look it up. */
export function LineSheet({ plan, entryId, open, onClose }: Props) {
  const catalog = useCatalog();
  const dispatch = useAppDispatch();
  const openScreen = useOpen();
  const entry = catalog.entry(entryId);
  const name = nameOf(catalog, entryId);
  const lines = [...plan.materials, ...plan.crafts].filter((line) => line.entryId === entryId);
  const needed = sumBy(lines, 'needed');
  const owned = lines[0]?.owned ?? 0;
  const own = (amount: number) => dispatch(setOwned(entryId, amount));
  const leaveFor = (destination: Destination) => {
    onClose();
    openScreen(destination);
  };

  const links = entry && (
    <View style={layout.wrap}>
      {hasSource(catalog)(entryId) && (
        <Button
          compact
          kind="tinted"
          label="Show on map"
          onPress={() => leaveFor({ name: 'Map', params: { gather: [entryId], label: name } })}
          style={layout.grow}
        />
      )}
      <Button
        compact
        kind="tinted"
        label="Open entry"
        onPress={() => leaveFor({ name: 'Entry', params: { id: entryId } })}
        style={layout.grow}
      />
    </View>
  );
  return (
    <Sheet
      open={open}
      onClose={onClose}
      leading={(size) => <EntryWell entry={entry} size={size} />}
      eyebrow={`${formatAmount(needed)} needed`}
      title={name}
      scrolls={false}
      footer={links}
    >
      <WaysToGet entryId={entryId} loopsThrough={plan.futile.get(entryId)}>
        <View style={[layout.wrap, styles.stock]}>
          <Text variant="strong" style={layout.grow}>
            You have
          </Text>
          <Stepper label="You have" value={owned} min={0} max={MOST_TYPED} onChange={own} />
          <Chip
            surface="raised"
            label="All"
            aria-label="Have all"
            checked={owned >= needed}
            onPress={() => own(owned >= needed ? 0 : needed)}
          />
        </View>
      </WaysToGet>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stock: { paddingVertical: space.xs },
});
