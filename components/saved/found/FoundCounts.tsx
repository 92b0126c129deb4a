import { Row, Well } from '@/components/ui';
import { useCategoryFoundCounts } from '@/hooks/useFound';
import { useOpen } from '@/hooks/useOpen';
import { useAppSelector } from '@/hooks/useStore';
import { countOf } from '@/lib/format';
import { selectPins } from '@/store/pins';

import { RowGroup, Section } from '../Section';
import { SeeAll } from '../SeeAll';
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
        {counts.slice(0, SHOWN).map(rowFor)}
        <SeeAll title={TITLE} noun="categories" items={counts} shown={SHOWN} renderItem={rowFor} />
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
  const focus = useAppSelector(selectPins).map(({ id }) => id);
  const label = 'My pins';
  const any = focus.length > 0;
  return (
    <Row
      leading={<Well glyph="map-marker-star" size="sm" />}
      title={label}
      detail={any ? countOf(focus.length, 'pin') : 'Hold a spot on the map to drop one.'}
      onPress={() => open({ name: 'Map', params: any ? { focus, label } : undefined })}
    />
  );
}
