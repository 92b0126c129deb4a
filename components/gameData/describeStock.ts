import type { Stock } from '@/content/pictures/offline';
import { countOf, formatBytes, formatCount } from '@/lib/format';

/** The offline copy in words. `fullSize` is known only if the manifest states it. */
export function describeStock({ download, kept, total, bytes }: Stock, fullSize?: number) {
  const used = formatBytes(bytes);
  if (download === 'unasked') {
    const size = fullSize ? formatBytes(fullSize) : countOf(total, 'file');
    const viewed = `What you have viewed is kept already${bytes > 0 ? ` (${used})` : ''}.`;
    return {
      title: 'Map and pictures',
      detail: fullSize || total ? `${size} in all. ${viewed}` : viewed,
      action: 'Download for offline',
    };
  }
  if (download === 'begun') {
    return {
      title: 'Map and pictures',
      detail: `${formatCount(kept)} of ${countOf(total, 'file')} on this device`,
      action: 'Resume download',
    };
  }
  if (kept >= total) return { title: 'Ready for offline', detail: `${used} on this device` };
  return {
    title: 'Downloaded, with gaps',
    detail: `${used} on this device. The content server lacks ${countOf(total - kept, 'file')}.`,
    action: 'Try again',
  };
}
