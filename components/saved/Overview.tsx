import sumBy from 'lodash/sumBy';

import { Badge } from '@/components/ui';
import { useCategoryFoundCounts } from '@/hooks/useFound';
import { useQuests } from '@/hooks/useQuests';
import { countOf, formatCount } from '@/lib/format';

import { FoundSummary } from './found/FoundSummary';

/** The whole playthrough at a glance. */
export function Overview() {
  const counts = useCategoryFoundCounts();
  return (
    <FoundSummary
      arcs={counts.map(({ category, found }) => ({ amount: found, colour: category.colour }))}
      total={sumBy(counts, 'total')}
    >
      <QuestsDone />
    </FoundSummary>
  );
}

function QuestsDone() {
  const done = useQuests('Completed').length;
  const total = useQuests('All').length;
  if (total === 0) return null;
  return (
    <Badge
      icon="flag"
      tone={done > 0 ? 'done' : 'muted'}
      label={`${formatCount(done)} of ${countOf(total, 'quest')} done`}
    />
  );
}
