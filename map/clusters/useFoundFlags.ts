import noop from 'lodash/noop';
import { useMemo, useSyncExternalStore } from 'react';

import type { FoundMarks } from '@/lib/foundMarks';

import type { PinIndex } from './pinIndex';

function watchFlags(index: PinIndex, found: FoundMarks | undefined) {
  let flags = new Uint8Array(index.count);

  function read(ids: readonly string[], into: Uint8Array<ArrayBuffer>) {
    for (const n of index.numbersOf(ids)) {
      into[n] = index.collectibles[n] && found?.has(index.pin(n).id) ? 1 : 0;
    }
    flags = into;
  }
  read(found?.ids() ?? [], flags);

  return {
    current: () => flags,
    subscribe: (onChange: () => void) =>
      found?.subscribe((changedIds) => {
        read(changedIds, flags.slice());
        onChange();
      }) ?? noop,
  };
}

/** A flag for each found pin, by its number in the index. Every change gives a new array. */
export function useFoundFlags(index: PinIndex, found: FoundMarks | undefined): Uint8Array {
  const { subscribe, current } = useMemo(() => watchFlags(index, found), [index, found]);
  return useSyncExternalStore(subscribe, current);
}
