import { Text } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { formatAmount } from '@/lib/crafting/amounts';
import type { PlanLine } from '@/lib/crafting/plan';
import { hasSource } from '@/lib/database/relations';

import { HaveChip } from './HaveChip';
import { LineCard } from './LineCard';
import { LineHead } from './LineHead';

interface Props extends PlanLine {
  onPick: (entryId: string) => void;
}

export function MaterialRow({ entryId, entry, name, needed, owned, short, onPick }: Props) {
  const catalog = useCatalog();
  const unmapped = short > 0 && !hasSource(catalog)(entryId);
  const detail = (
    <Text variant="caption" tone={short > 0 ? 'muted' : 'done'}>
      <Text testID="amount" variant="figure" tone={short > 0 ? 'accent' : 'done'}>
        {formatAmount(short)}
      </Text>
      {unmapped ? ' missing · no known source' : ' missing'}
    </Text>
  );
  return (
    <LineCard testID={`plan-${entryId}`}>
      <LineHead entry={entry} title={name} detail={detail} onPress={() => onPick(entryId)}>
        <HaveChip entryId={entryId} name={name} needed={needed} owned={owned} short={short} />
      </LineHead>
    </LineCard>
  );
}
