import type { FocusEvent, KeyboardEvent, MouseEvent } from 'react';

import type { Activation } from './activation';

// The `role` prop would make it a <button>, which takes four times as long to restyle in a pinch.
const giveRole = (element: HTMLElement | null) => element?.setAttribute('role', 'button');

export function activation({ hint, selected, onActivate, onReach }: Activation) {
  return {
    ref: giveRole,
    tabIndex: 0,
    'aria-current': selected || undefined,
    'aria-roledescription': hint && `${hint}, button`,
    onKeyDown: ({ key }: KeyboardEvent) => (key === 'Enter' || key === ' ') && onActivate(),
    // A screen reader's click, which no pointer made, has no count.
    onClick: (event: MouseEvent) => event.detail === 0 && onActivate(),
    onFocus: (event: FocusEvent) => event.target.matches(':focus-visible') && onReach(),
  };
}
