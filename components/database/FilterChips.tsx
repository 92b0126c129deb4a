import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip, ChipRow } from '@/components/ui';
import type { Catalog } from '@/lib/catalog';
import { useCatalog } from '@/hooks/useCatalog';
import { tiersInUse, type Filters } from '@/lib/database/browse';
import { tierName, tierTitle } from '@/lib/tiers';

import { FacetSheet, type Facet } from './FacetSheet';

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

const categoryOptions = (catalog: Catalog) =>
  catalog.entryCategories().map(({ id, name, icon, colour }) => {
    return { value: id, label: name, glyph: icon, colour, count: catalog.entriesIn(id).length };
  });

const tierOptions = (catalog: Catalog) =>
  tiersInUse(catalog).map(({ tier, count }) => {
    return {
      value: tier.level,
      label: tierTitle(tier),
      glyph: 'diamond-stone',
      colour: tier.colour,
      count,
    };
  });

export function FilterChips({ filters, onChange }: Props) {
  const catalog = useCatalog();
  const { favouritesOnly, craftableOnly } = filters;
  return (
    <ChipRow>
      <FacetChip
        name="Category"
        optionsIn={categoryOptions}
        labelOf={(id) => catalog.entryCategory(id).name}
        picked={filters.categoryIds}
        onChange={(categoryIds) => onChange({ ...filters, categoryIds })}
      />
      <FacetChip
        name="Tier"
        optionsIn={tierOptions}
        labelOf={(level) => tierName(catalog.tier(level))}
        picked={filters.tiers}
        onChange={(tiers) => onChange({ ...filters, tiers })}
      />
      <Chip
        label="Favourites only"
        icon={favouritesOnly ? 'star' : 'star-outline'}
        checked={favouritesOnly}
        onPress={() => onChange({ ...filters, favouritesOnly: !favouritesOnly })}
      />
      <Chip
        label="Craftable"
        icon={craftableOnly ? 'hammer' : 'hammer-outline'}
        checked={craftableOnly}
        onPress={() => onChange({ ...filters, craftableOnly: !craftableOnly })}
      />
    </ChipRow>
  );
}

function FacetChip<Value>({
  labelOf,
  ...facet
}: Facet<Value> & { labelOf: (value: Value) => string }) {
  const [open, setOpen] = useState(false);
  const [first, ...others] = facet.picked.map(labelOf);
  const summary = others.length > 0 ? `${first} +${others.length}` : first;
  return (
    <>
      <Chip
        label={summary ?? facet.name}
        aria-label={summary ? `${facet.name}: ${summary}` : facet.name}
        filled={summary !== undefined}
        trailingIcon="chevron-down"
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
      />
      <FacetSheet {...facet} open={open} onClose={() => setOpen(false)} />
    </>
  );
}
