import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '@/components/ui';
import { outOfSight } from '@/platform/outOfSight';

/** Hides a tab or a screen while another is in front. */
export function HiddenWhenCovered({ children }: { children: ReactNode }) {
  return <View style={[layout.fill, !useIsFocused() && outOfSight]}>{children}</View>;
}
