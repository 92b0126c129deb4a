import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import throttle from 'lodash/throttle';
import { createContext, use, useEffect, useState } from 'react';

import type { KeptPictures } from '@/content/pictures/keptPictures';
import { downloadAll, removeDownload, takeStock, type Stock } from '@/content/pictures/offline';
import type { Catalog } from '@/lib/catalog';
import { asContentError } from '@/lib/errors';

import { useCatalog } from './useCatalog';

const REPORT_EVERY_MS = 200;

const UNCOUNTED: Stock = { version: '', total: 0, kept: 0, bytes: 0, download: 'unasked' };

type Job = 'downloading' | 'removing';

interface Activity {
  doing?: Job;
  failure?: { doing: Job; cause: string };
}

/** "Download for offline". It lives above the screens, so that it goes on wherever the player does. */
export function useOfflineDownloader(catalog: Catalog, pictures: KeptPictures) {
  const [stock, setStock] = useState(UNCOUNTED);
  const [{ doing, failure }, setActivity] = useState<Activity>({});

  useEffect(() => {
    if (!doing) return;
    const job = new AbortController();
    const report = throttle(setStock, REPORT_EVERY_MS, { trailing: false });
    const end = (activity: Activity) => job.signal.aborted || setActivity(activity);
    const work =
      doing === 'downloading'
        ? downloadAll(catalog, pictures, job.signal, report)
        : removeDownload().finally(pictures.closeAll);
    work
      .finally(async () => job.signal.aborted || setStock(await takeStock(catalog)))
      .then(
        () => end({}),
        (error: unknown) => end({ failure: { doing, cause: asContentError(error).message } }),
      );
    return () => job.abort();
  }, [doing, catalog, pictures]);

  return {
    stock,
    setStock,
    doing,
    failure,
    download: () => setActivity({ doing: 'downloading' }),
    remove: () => setActivity({ doing: 'removing' }),
    cancel: () => setActivity({}),
  };
}

export const OfflineContext = createContext<ReturnType<typeof useOfflineDownloader> | undefined>(
  undefined,
);

/** The download's state and controls. */
export function useOffline() {
  const catalog = useCatalog();
  const downloader = use(OfflineContext);
  if (!downloader) throw new Error('useOffline needs a ContentGate above it.');
  const { setStock, ...offline } = downloader;
  const { version, kept, total } = offline.stock;

  // Counting visits every file, so it is done only while someone looks and viewing can add more.
  const whole = version === catalog.manifest.version && kept >= total;
  const due = useIsFocused() && !offline.doing && !whole;
  useEffect(() => {
    if (due) takeStock(catalog).then(setStock, noop);
  }, [catalog, due, setStock]);
  return offline;
}
