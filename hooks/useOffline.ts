import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import throttle from 'lodash/throttle';
import { createContext, use, useEffect, useState } from 'react';

import type { KeptPictures } from '@/content/pictures/keptPictures';
import {
  downloadAll,
  emptyStock,
  removeDownload,
  takeStock,
  type Stock,
} from '@/content/pictures/offline';
import type { Catalog } from '@/lib/catalog';
import { asContentError } from '@/lib/errors';

import { useCatalog } from './useCatalog';

const REPORT_EVERY_MS = 200;

interface Activity {
  doing?: 'downloading' | 'removing';
  /** Why the last one failed. */
  cause?: string;
}

/** "Download for offline". It lives above the screens, so that it goes on wherever the player does. */
export function useOfflineDownloader(catalog: Catalog, pictures: KeptPictures) {
  const [stock, setStock] = useState<Stock>();
  const [{ doing, cause }, setActivity] = useState<Activity>({});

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
      .then(async () => setStock(await takeStock(catalog)))
      .then(
        () => end({}),
        (error: unknown) => end({ cause: asContentError(error).message }),
      );
    return () => job.abort();
  }, [doing, catalog, pictures]);

  return {
    stock,
    setStock,
    doing,
    cause,
    download: () => setActivity({ doing: 'downloading' }),
    remove: () => setActivity({ doing: 'removing' }),
    cancel: () => setActivity({}),
  };
}

export const OfflineContext = createContext<ReturnType<typeof useOfflineDownloader> | undefined>(
  undefined,
);

/** The download's state and controls. Files are counted only while someone is looking. */
export function useOffline() {
  const catalog = useCatalog();
  const downloader = use(OfflineContext);
  if (!downloader) throw new Error('useOffline needs a ContentGate above it.');
  const { setStock, ...offline } = downloader;

  const due = useIsFocused() && !offline.doing;
  useEffect(() => {
    if (due) takeStock(catalog).then(setStock, noop);
  }, [catalog, due, setStock]);
  return { ...offline, stock: offline.stock ?? emptyStock(catalog) };
}
