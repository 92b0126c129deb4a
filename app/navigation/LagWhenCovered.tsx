import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { useAppStore } from '@/hooks/useStore';
import { createLaggingView } from '@/store/lagging';

/**
 * A covered screen hears of changes to the records a moment late, or as it comes to the front. A tick
 * then waits for no screen but its own, however many are open.
 */
export function LagWhenCovered({ children }: { children: ReactNode }) {
  const store = useAppStore();
  const covered = !useIsFocused();
  const { view, setLagging } = useMemo(() => createLaggingView(store), [store]);
  useLayoutEffect(() => setLagging(covered), [setLagging, covered]);
  return <Provider store={view}>{children}</Provider>;
}
