import { weakMapMemoize } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import { FirstFew } from '@/components/lists/FirstFew';
import { useCatalog } from '@/hooks/useCatalog';
import type { FoundCount } from '@/hooks/useFound';
import { useOpen } from '@/hooks/useOpen';
import { useAppSelector } from '@/hooks/useStore';
import type { ColouredCategory } from '@/lib/catalog';
import type { Marker } from '@/lib/schema';
import { fold } from '@/lib/search';
import { selectCategoryFinds } from '@/store/tally';

import { RowGroup, Section } from '../Section';
import { FoundRow } from './FoundRow';

/** How many collectible markers each region has, by name. "No region" comes last, as ''. */
const totalsOf = weakMapMemoize((markers: readonly Marker[]) => {
  const totals = new Map<string, number>();
  for (const { collectible, region = '' } of markers) {
    if (collectible) totals.set(region, (totals.get(region) ?? 0) + 1);
  }
  return sortBy([...totals], [([name]) => name === '', ([name]) => fold(name)]);
});

export function Regions({ category }: { category: ColouredCategory }) {
  const catalog = useCatalog();
  const { byRegion } = useAppSelector((state) => selectCategoryFinds(state, catalog, category.id));
  const totals = totalsOf(catalog.markersIn(category.id));
  if (totals.every(([name]) => name === '')) return null;

  const rowFor = ([region, total]: [string, number]) => (
    <RegionRow
      key={region}
      category={category}
      region={region}
      found={byRegion.get(region) ?? 0}
      total={total}
    />
  );
  return (
    <Section title="By region">
      <RowGroup>
        <FirstFew title={category.name} items={totals} few={40} row={rowFor} />
      </RowGroup>
    </Section>
  );
}

function RegionRow({
  category,
  region,
  found,
  total,
}: FoundCount & { category: ColouredCategory; region: string }) {
  const open = useOpen();
  const showMissing = () => open({ name: 'Map', params: { missing: category.id, region } });
  return (
    <FoundRow
      name={region || 'Elsewhere'}
      colour={category.colour}
      found={found}
      total={total}
      onPress={found < total ? showMissing : undefined}
    />
  );
}
