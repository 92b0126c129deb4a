import sumBy from 'lodash/sumBy';

import { Badge } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useCategoryFoundCounts } from '@/hooks/useFound';
import { useAppSelector } from '@/hooks/useStore';
import { countOf, formatCount } from '@/lib/format';
import { questsIn } from '@/lib/quests';
import { selectDoneByQuest } from '@/store/objectives';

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
  const catalog = useCatalog();
  const ticks = useAppSelector(selectDoneByQuest);
  const done = questsIn(catalog, ticks, 'Completed').length;
  const total = catalog.quests().length;
  if (total === 0) return null;
  return (
    <Badge
      icon="flag"
      tone={done > 0 ? 'done' : 'muted'}
      label={`${formatCount(done)} of ${countOf(total, 'quest')} done`}
    />
  );
}
