import { type PropsWithChildren, useState } from 'react';
import { Provider } from 'react-redux';

import { createStore } from '@/store/store';

export function RecordsGate({ children }: PropsWithChildren) {
  const [store] = useState(createStore);
  return <Provider store={store}>{children}</Provider>;
}
