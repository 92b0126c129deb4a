import once from 'lodash/once';

import type { Point } from './geometry';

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

/** "4,812 · 5,530". */
export function formatPoint({ x, y }: Point): string {
  return [x, y].map((pixels) => formatCount(Math.round(pixels))).join(' · ');
}

const days = once(() => new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium' }));

/** "7 Jan 2027", in the device's time zone. */
export function formatDate(moment: number | string): string {
  return days().format(new Date(moment));
}
