import { useEffect, useEffectEvent } from 'react';

import { onBackButton } from '@/platform/backButton';

/** While `active`, Android's back button (Escape in a browser) does this and nothing else. */
export function useBackButton(active: boolean, handler: () => void) {
  const handle = useEffectEvent(handler);
  useEffect(() => (active ? onBackButton(() => handle()) : undefined), [active]);
}
