import { ProgressRing } from '@/components/lists/ProgressRing';
import { ScreenHeader } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useNoteTally } from '@/hooks/useLore';

export function LoreHeader() {
  const { found, total, words } = useNoteTally(useCatalog().notes);
  return (
    <ScreenHeader title="Lore" eyebrow={words}>
      {total > 0 && <ProgressRing label="Notes found" done={found} total={total} />}
    </ScreenHeader>
  );
}
