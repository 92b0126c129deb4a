import noop from 'lodash/noop';
import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/components/ui';
import { takeStock } from '@/content/pictures/offline';
import { useCatalog } from '@/hooks/useCatalog';
import { useUpdates } from '@/hooks/useUpdates';

import { isNews, outcomeOf } from './outcome';

/** Tells the player, wherever they are, what came of the check after launch. */
export function UpdateNotice({ onDownload }: { onDownload: () => void }) {
  const catalog = useCatalog();
  const { status, asked } = useUpdates();
  const toast = useToast();

  const announce = useEffectEvent(async () => {
    const outcome = outcomeOf(status, catalog.manifest.version);
    const stock = status.phase === 'updated' ? await takeStock(catalog).catch(noop) : undefined;
    if (outcome && stock?.download === 'begun') {
      const action = { label: 'Download', onPress: onDownload };
      toast({ ...outcome, detail: 'Your offline copy is incomplete.', action });
    } else {
      toast(outcome);
    }
  });

  const due = !asked && isNews(status);
  useEffect(() => {
    if (due) void announce();
  }, [due]);
  return null;
}
