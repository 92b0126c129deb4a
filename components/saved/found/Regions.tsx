import { weakMapMemoize } from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';

import { useCatalog } from '@/hooks/useCatalog';
import { useFoundCount } from '@/hooks/useFound';
import { useOpen } from '@/hooks/useOpen';
import type { ColouredCategory } from '@/lib/catalog';
import { groupBy } from '@/lib/collections';
import type { Marker } from '@/lib/schema';
import { fold } from '@/lib/search';

import { RowGroup, Section } from '../Section';
import { SeeAll } from '../SeeAll';
import { FoundRow } from './FoundRow';

const SHOWN = 40;

type Region = [name: string, markers: Marker[]];

/** By name. The markers that have no region come last, under ''. */
const regionsOf = weakMapMemoize((markers: readonly Marker[]): Region[] => {
  const collectible = markers.filter((marker) => marker.collectible);
  const regions = [...groupBy(collectible, ({ region }) => region ?? '')];
  return sortBy(regions, [([name]) => name === '', ([name]) => fold(name)]);
});

export function Regions({ category }: { category: ColouredCategory }) {
  const regions = regionsOf(useCatalog().markersIn(category.id));
  if (regions.every(([name]) => name === '')) return null;
  const rowFor = (region: Region) => (
    <RegionRow key={region[0]} category={category} region={region} />
  );
  return (
    <Section title="By region">
      <RowGroup>
        {regions.slice(0, SHOWN).map(rowFor)}
        <SeeAll
          title={category.name}
          noun="regions"
          items={regions}
          shown={SHOWN}
          renderItem={rowFor}
        />
      </RowGroup>
    </Section>
  );
}

function RegionRow({
  category,
  region: [region, markers],
}: {
  category: ColouredCategory;
  region: Region;
}) {
  const open = useOpen();
  const { found, total } = useFoundCount(markers);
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
