import { createContext, use, useEffect, useReducer, type ReactNode } from 'react';
import { View } from 'react-native';
import { Portal } from 'react-native-paper';

import { layout } from '../layout';

const CoversContext = createContext<(change: number) => void>(() => {});

/** Draws sheets over its children, and hides those from a phone's screen reader under a modal one. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [covers, addCovers] = useReducer((count: number, change: number) => count + change, 0);
  return (
    <Portal.Host>
      <View
        collapsable={false}
        accessibilityElementsHidden={covers > 0}
        importantForAccessibility={covers > 0 ? 'no-hide-descendants' : 'auto'}
        style={layout.fill}
      >
        <CoversContext value={addCovers}>{children}</CoversContext>
      </View>
    </Portal.Host>
  );
}

export function useCoverScreens(covering: boolean) {
  const addCovers = use(CoversContext);
  useEffect(() => {
    if (!covering) return;
    addCovers(1);
    return () => addCovers(-1);
  }, [covering, addCovers]);
}
