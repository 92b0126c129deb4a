import { ProgressRing } from '@/components/lists/ProgressRing';
import { ScreenHeader } from '@/components/ui';
import { useQuests } from '@/hooks/useQuests';
import { formatShare } from '@/lib/format';

export function QuestsHeader() {
  const total = useQuests('All').length;
  const completed = useQuests('Completed').length;
  const begun = useQuests('In progress').length;
  return (
    <ScreenHeader title="Quests" eyebrow={`${formatShare(completed, total)} completed`}>
      <ProgressRing label="Overall progress" done={completed} begun={begun} total={total} />
    </ScreenHeader>
  );
}
