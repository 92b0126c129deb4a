import once from 'lodash/once';
import round from 'lodash/round';

import type { Point } from './geometry';
import { MEGABYTE } from './limits';

// Making a formatter is slow on Hermes, so there is one, made on first use.
const grouping = once(() => new Intl.NumberFormat('en-GB'));

/** 12345 as "12,345". */
export function formatCount(count: number): string {
  return Math.abs(count) < 1000 ? String(count) : grouping().format(count);
}

/** "1 marker", "1,200 markers". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatCount(count)} ${count === 1 ? one : many}`;
}

/** "12 of 1,200". */
export function formatShare(part: number, total: number): string {
  return `${formatCount(part)} of ${formatCount(total)}`;
}

/** Says 0% only for nothing and 100% only for everything. */
export function formatPercent(part: number, total: number): string {
  if (part === 0) return '0%';
  return `${Math.floor((100 * part) / total) || '<1'}%`;
}

/** "12 KB", "3.4 MB", "120 MB". */
export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1024);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = bytes / MEGABYTE;
  return `${round(megabytes, megabytes < 100 ? 1 : 0)} MB`;
}

/** "Log, Flint and 3 more". */
export function someOf(items: readonly (string | number)[], most = 5): string {
  const rest = items.length - most;
  return items.slice(0, most).join(', ') + (rest > 0 ? ` and ${formatCount(rest)} more` : '');
}

/** "4,812 · 5,530". */
export function formatPoint({ x, y }: Point): string {
  return [x, y].map((pixels) => formatCount(Math.round(pixels))).join(' · ');
}

const days = once(() => new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium' }));

/** "7 Jan 2027", in the device's time zone. */
export function formatDate(moment: number | string): string {
  return days().format(new Date(moment));
}
