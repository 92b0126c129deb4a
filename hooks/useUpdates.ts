import { createContext, use } from 'react';

import type { InstallProgress } from '@/content/install';

export type UpdateStatus =
  /** Without `progress` it is still waiting for the manifest. */
  | { phase: 'working'; progress?: InstallProgress }
  | { phase: 'current' | 'updated' }
  /** `offline` says that it merely found no network. */
  | { phase: 'failed'; cause: string; offline: boolean };

export interface Updates {
  status: UpdateStatus;
  /** Whether the player asked for the latest check, which is otherwise the one after launch. */
  asked: boolean;
  /** Joins a check that is under way. */
  check(): void;
}

export const UpdatesContext = createContext<Updates | undefined>(undefined);

export function useUpdates(): Updates {
  const updates = use(UpdatesContext);
  if (!updates) throw new Error('useUpdates needs a ContentGate above it.');
  return updates;
}
