import { Banner } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useAppSelector } from '@/hooks/useStore';
import { selectHealth } from '@/store/health';
import { selectGoneCount } from '@/store/present';

import { NOTICES } from './notices';

/** What is amiss with the records, for as long as it lasts. */
export function SavedBanners() {
  const catalog = useCatalog();
  const { trouble, troubleDismissed } = useAppSelector(selectHealth);
  const gone = useAppSelector((state) => selectGoneCount(state, catalog));
  return (
    <>
      {trouble && troubleDismissed && <Banner icon="warning" tone="danger" {...NOTICES[trouble]} />}
      {gone > 0 && (
        <Banner
          icon="archive"
          tone="star"
          message={`${gone} saved items no longer in the game data.`}
          detail="Kept, in case an update brings them back."
        />
      )}
    </>
  );
}
