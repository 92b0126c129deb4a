import { NAMED_HUES } from '@/lib/palette';
import type { Tier } from '@/lib/schema';

import { describePlace } from '../problems';
import type { Table } from '../source/tables';
import { narrowed } from '../tables/numbers';
import type { SourceRow } from '../tables/row';
import { createLookup } from './lookup';

const USUAL_TIERS: Tier[] = [
  { level: 0, name: 'Basic', colour: '#8A7F72' },
  { level: 1, name: 'Common', colour: NAMED_HUES.Slate },
  { level: 2, name: 'Uncommon', colour: NAMED_HUES.Green },
  { level: 3, name: 'Rare', colour: NAMED_HUES.Blue },
  { level: 4, name: 'Epic', colour: NAMED_HUES.Violet },
  { level: 5, name: 'Legendary', colour: NAMED_HUES.Gold },
  { level: 6, name: 'Mythic', colour: NAMED_HUES.Red },
];

const LOOKS_NUMERIC = /^[-+−]?[\d.,]+$/;

export function readTiers({ rows, isComplete }: Table) {
  const rowOfLevel = new Map<number, SourceRow>();
  const listed = rows.flatMap((row): Tier[] => {
    const level = row.need('level').integer('level');
    const [name, colour = ''] = [row.required('name'), row.need('colour').colour('colour')];
    if (level === undefined) return [];
    const first = rowOfLevel.get(level);
    if (first) row.error('level', `Level ${level} is also in ${describePlace(first.place())}.`);
    else rowOfLevel.set(level, row);
    return [{ level, name, colour }];
  });
  const all = rows.length > 0 ? listed : USUAL_TIERS;
  const levels = new Set(all.map(({ level }) => level));
  const named = all.map(({ level, name }) => ({ id: String(level), name }));
  const lookup = createLookup('tier', named, isComplete);

  /** An entry's tier, given as a level or by name. */
  function levelOf(row: SourceRow): number {
    const text = row.optional('tier');
    if (text === undefined) return 0;
    if (!LOOKS_NUMERIC.test(narrowed(text))) return Number(lookup.resolve(row, 'tier', text)) || 0;
    const level = row.integer('tier');
    if (level !== undefined && !levels.has(level) && isComplete) {
      row.warn('tier', `There is no tier ${level}, so it is shown in grey.`);
    }
    return level ?? 0;
  }

  return { all, levelOf };
}
