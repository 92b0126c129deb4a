import { useState } from 'react';
import { View } from 'react-native';

import { EntryWell } from '@/components/entry/EntryWell';
import { layout, Row, SectionTitle, Stepper } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { usePlan } from '@/hooks/usePlan';
import { useAppDispatch } from '@/hooks/useStore';
import { formatAmount } from '@/lib/crafting/amounts';
import type { PlanLine } from '@/lib/crafting/plan';
import type { Marker } from '@/lib/schema';
import { setOwned } from '@/store/plan';

/** For each of the plan's materials that can be had at a marker, a count of what was picked up. */
export function PickUps({ marker }: { marker: Marker }) {
  const catalog = useCatalog();
  const here = usePlan().materials.filter(({ entryId }) =>
    catalog.sourcesOf(entryId).includes(marker),
  );
  if (here.length === 0) return null;
  return (
    <View>
      <SectionTitle title="Picked up for your plan" />
      {here.map((line) => (
        <PickUp key={line.entryId} line={line} />
      ))}
    </View>
  );
}

function PickUp({ line: { entryId, entry, name, owned, short } }: { line: PlanLine }) {
  const dispatch = useAppDispatch();
  const [ownedOnArrival] = useState(owned);
  return (
    <View testID={`pick-up-${entryId}`} style={layout.row}>
      <Row
        leading={<EntryWell entry={entry} size="sm" />}
        title={name}
        detail={short > 0 ? `${formatAmount(short)} left` : 'You have enough'}
        style={layout.fill}
      />
      <Stepper
        min={0}
        value={Math.max(0, owned - ownedOnArrival)}
        onChange={(picked) => dispatch(setOwned(entryId, ownedOnArrival + picked))}
      />
    </View>
  );
}
