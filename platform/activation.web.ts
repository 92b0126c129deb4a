import type { FocusEvent, MouseEvent } from 'react';

import type { Activation } from './activation';

export function activation({ hint, selected, onActivate, onReach }: Activation) {
  return {
    'aria-current': selected || undefined,
    'aria-roledescription': hint && `${hint}, button`,
    // A click that no pointer made has no count.
    onClick: (event: MouseEvent) => event.detail === 0 && onActivate(),
    onFocus: (event: FocusEvent) => event.target.matches(':focus-visible') && onReach(),
  };
}
