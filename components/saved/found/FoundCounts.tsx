import { FirstFew } from '@/components/lists/FirstFew';
import { Row, Well } from '@/components/ui';
import { useCategoryFoundCounts } from '@/hooks/useFound';
import { useOpen } from '@/hooks/useOpen';
import { useAppSelector } from '@/hooks/useStore';
import { countOf } from '@/lib/format';
import { OWN_PINS } from '@/lib/places/ownPins';
import { selectPins } from '@/store/pins';

import { RowGroup, Section } from '../Section';
import { FoundRow } from './FoundRow';

const TITLE = 'Found on the map';
const SHOWN = 40;

type CategoryCount = ReturnType<typeof useCategoryFoundCounts>[number];

const rowFor = (count: CategoryCount) => <CategoryRow key={count.category.id} {...count} />;

export function FoundCounts() {
  const counts = useCategoryFoundCounts();
  return (
    <Section title={TITLE}>
      <RowGroup>
        <FirstFew title={TITLE} items={counts} few={SHOWN} row={rowFor} />
        <OwnPinsRow />
      </RowGroup>
    </Section>
  );
}

function CategoryRow({ category, found, total }: CategoryCount) {
  const open = useOpen();
  return (
    <FoundRow
      testID={`found-${category.id}`}
      name={category.name}
      glyph={category.icon}
      colour={category.colour}
      found={found}
      total={total}
      onPress={() => open({ name: 'Found', params: { id: category.id } })}
    />
  );
}

function OwnPinsRow() {
  const open = useOpen();
  const count = useAppSelector(selectPins).length;
  const any = count > 0;
  return (
    <Row
      leading={<Well glyph={OWN_PINS.icon} colour={OWN_PINS.colour} size="sm" />}
      title={OWN_PINS.name}
      detail={any ? countOf(count, 'pin') : 'Hold a spot on the map to drop one.'}
      onPress={() => open({ name: 'Map', params: any ? { pins: true } : undefined })}
    />
  );
}
