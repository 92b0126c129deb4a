import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { onBackButton } from '@/platform/backButton';

/** While `active` on the screen in front, Android's back button (or Escape) does only this. */
export function useBackButton(active: boolean, handler: () => void) {
  const taken = useIsFocused() && active;
  const handle = useEffectEvent(handler);
  useEffect(() => (taken ? onBackButton(() => handle()) : undefined), [taken]);
}
