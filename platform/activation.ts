import type { ViewProps } from 'react-native';

export interface Activation {
  hint?: string;
  selected: boolean;
  onActivate(): void;
  /** The keyboard's focus has arrived. */
  onReach(): void;
}

/** Lets a screen reader or a keyboard press a view whose touches something else reads. */
export function activation({ hint, selected, onActivate }: Activation): ViewProps {
  return {
    accessible: true,
    role: 'button',
    accessibilityHint: hint,
    accessibilityState: { selected },
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: onActivate,
    onAccessibilityTap: onActivate,
  };
}
