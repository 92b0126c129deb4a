import memoize from 'lodash/memoize';

import { formatCount } from '../format';
import type { Entry } from '../schema';

const LEADING_NUMBER = /^\s*[~≈×x+]?\s*([-−]?)(\d*[.,]?\d+)\s*([a-z]*)/i;
const THOUSANDS_MARK = /(?<!\b0)[, \u00a0\u202f](?=\d{3}(?!\d))/g;

function secondsIn(unit: string) {
  if (/^min(ute)?s?$/i.test(unit)) return 60;
  return /^(h|hrs?|hours?)$/i.test(unit) ? 3600 : 1;
}

// Games have few distinct stat texts, and a sort asks for each many times.
const numberIn = memoize((text: string) => {
  const [, minus, digits, unit = ''] = LEADING_NUMBER.exec(text.replace(THOUSANDS_MARK, '')) ?? [];
  if (digits === undefined) return undefined;
  return Number(digits.replace(',', '.')) * (minus ? -1 : 1) * secondsIn(unit);
});

/** A stat as it is shown. Any text can name one, `constructor` included. */
export function statText({ stats }: Entry, name: string): string | undefined {
  const value = stats[name];
  if (typeof value === 'number') return Number.isInteger(value) ? formatCount(value) : `${value}`;
  return typeof value === 'string' ? value : undefined;
}

/** The number that a stat sorts as: "12-18" is 12, and "2 min" comes after "45 s". */
export function statNumber({ stats }: Entry, name: string): number | undefined {
  const value = stats[name];
  if (typeof value === 'number') return value;
  return typeof value === 'string' ? numberIn(value) : undefined;
}

/** The stats of these entries that are numbers at least half the time, the commonest first. */
export function numericStats(entries: readonly Entry[]): string[] {
  const leads = new Map<string, number>();
  for (const entry of entries) {
    for (const name in entry.stats) {
      leads.set(name, (leads.get(name) ?? 0) + (statNumber(entry, name) === undefined ? -1 : 1));
    }
  }
  return [...leads]
    .filter(([, lead]) => lead >= 0)
    .sort((a, b) => b[1] - a[1])
    .map(([name]) => name);
}
