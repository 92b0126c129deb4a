import type { BannerProps } from '@/components/ui/Banner';
import type { UpdateStatus } from '@/hooks/useUpdates';

/** How a check ended, as a banner or a toast says it. `version` is the one now in use. */
export function outcomeOf(status: UpdateStatus, version: string): BannerProps | undefined {
  const good = { icon: 'checkmark-circle', tone: 'done' } as const;
  switch (status.phase) {
    case 'working':
      return undefined;
    case 'current':
      return { ...good, message: 'Game data is up to date.' };
    case 'updated':
      return { ...good, message: `Game data updated to ${version}.` };
    case 'failed':
      return {
        icon: 'alert-circle',
        tone: 'danger',
        message: `Update failed, still on ${version}.`,
        detail: status.cause,
      };
  }
}

/** Whether an outcome is worth telling a player who did not ask. */
export const isNews = (status: UpdateStatus) =>
  status.phase === 'updated' || (status.phase === 'failed' && !status.offline);
