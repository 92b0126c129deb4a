import round from 'lodash/round';

import { MEGABYTE } from './limits';

/** "12 KB", "3.4 MB", "120 MB". */
export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = bytes / MEGABYTE;
  return `${round(megabytes, megabytes < 100 ? 1 : 0)} MB`;
}
