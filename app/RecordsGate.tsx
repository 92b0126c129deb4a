import { type PropsWithChildren, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { openRecords } from '@/store/open';
import type { AppStore } from '@/store/store';

/** Shows its children once the player's records are loaded. */
export function RecordsGate({ children }: PropsWithChildren) {
  const [store, setStore] = useState<AppStore>();
  useEffect(() => {
    const records = openRecords();
    void records.loaded.then(() => setStore(records.store));
    return records.close;
  }, []);
  return store ? <Provider store={store}>{children}</Provider> : null;
}
