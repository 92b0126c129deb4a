import { Row, Tick } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { useAppSelector } from '@/hooks/useStore';
import { formatDate } from '@/lib/format';
import { selectCategoryFinds } from '@/store/tally';

import { RowGroup, Section } from '../Section';

/** The way back to where the player left off. */
export function LatestFinds({ categoryId }: { categoryId: string }) {
  const catalog = useCatalog();
  const open = useOpen();
  const finds = useAppSelector((state) => selectCategoryFinds(state, catalog, categoryId).latest);
  if (finds.length === 0) return null;
  return (
    <Section title="Latest finds">
      <RowGroup>
        {finds.map(({ row: marker, date }) => (
          <Row
            key={marker.id}
            leading={<Tick checked />}
            title={marker.name}
            detail={[marker.region, formatDate(date)].filter(Boolean).join(' · ')}
            onPress={() => open({ name: 'Map', params: { focus: [marker.id] } })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
