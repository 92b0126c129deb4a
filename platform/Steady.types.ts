import type { ReactNode } from 'react';

export interface SteadyProps<Steadiness> {
  steadiness: Steadiness;
  /** The spot in its parent that it stands on. */
  x: number;
  y: number;
  /** Its size, and the spot in it that does the standing. */
  box: { width: number; height: number; anchor: { x: number; y: number } };
  opacity?: number;
  zIndex?: number;
  testID: string;
  /** Lets a screen reader or a keyboard press it. Its touches are read by something else. */
  button?: {
    label: string;
    hint?: string;
    selected: boolean;
    onActivate(): void;
    /** The keyboard's focus has arrived. */
    onReach(): void;
  };
  children: ReactNode;
}
