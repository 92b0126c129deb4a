import debounce from 'lodash/debounce';
import pLimit from 'p-limit';

import { isDiskFull } from '@/lib/errors';
import { watchOtherTabs } from '@/platform/otherTabs';

import { selectHealth, type Trouble, troubleChanged } from './health';
import { addressesIn, ROW_PREFIX } from './storage/keys';
import { createMirror } from './storage/mirror';
import { NewerFormatError } from './storage/read';
import { createStore } from './store';

const RETRY_MS = { first: 1000, longest: 30_000 };

/** Another tab's large change arrives row by row, and is shown once it has all come. */
const QUIET_MS = 50;

/** Shared, so that records which are opened again wait for what was still being written. */
const inTurn = pLimit(1);

async function troubleWith(work: Promise<void>, usual: Trouble): Promise<Trouble | undefined> {
  try {
    await work;
    return undefined;
  } catch (error) {
    if (error instanceof NewerFormatError) return 'newerFormat';
    return usual === 'notSaved' && isDiskFull(error) ? 'storageFull' : usual;
  }
}

/** A store that fills from storage, saves every change, and follows other browser tabs. */
export function openRecords() {
  const store = createStore({
    save(patch) {
      mirror.changedHere(patch);
      void flush();
    },
    flush,
  });
  const mirror = createMirror(store);
  let retry: ReturnType<typeof setTimeout> | undefined;
  let wait = RETRY_MS.first;
  let closed = false;

  function flush(): Promise<boolean> {
    return inTurn(async () => {
      const loading = await troubleWith(mirror.load(), 'notLoaded');
      const saving = await troubleWith(mirror.save(), 'notSaved');
      report(saving ?? loading);
      return saving === undefined;
    });
  }

  function report(trouble: Trouble | undefined) {
    clearTimeout(retry);
    if (trouble && trouble !== 'newerFormat' && !closed) retry = setTimeout(flush, wait);
    wait = trouble ? Math.min(wait * 2, RETRY_MS.longest) : RETRY_MS.first;
    if (trouble !== selectHealth(store.getState()).trouble) store.dispatch(troubleChanged(trouble));
  }

  const flushWhenQuiet = debounce(flush, QUIET_MS);
  const stopWatching = watchOtherTabs((key) => {
    mirror.changedElsewhere(key === null ? 'all' : addressesIn([key], ROW_PREFIX));
    void flushWhenQuiet();
  });

  return {
    store,
    /** Resolves once the store holds all that can be read. It never rejects. */
    loaded: flush(),
    close() {
      closed = true;
      clearTimeout(retry);
      flushWhenQuiet.cancel();
      stopWatching();
    },
  };
}
