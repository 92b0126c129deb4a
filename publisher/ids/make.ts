import memoize from 'lodash/memoize';

import { fold } from '@/lib/search';

import { shortHash } from '../files';
import type { Traits } from './lock';

const MOST_WORDS = 8;

/** "Miner's Pick" as miners-pick. Empty for a name without letters or digits. */
export function slug(name: string) {
  const words = fold(name.replaceAll('+', ' plus ')).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.slice(0, MOST_WORDS).join('-').normalize();
}

/** Settles which namesake gets which number. Any change to it changes the ids that are made. */
const orderOf = ({ name, within, details, cells, at }: Traits) =>
  JSON.stringify({ name, within, details, cells, at });

/** The same rows get the same ids, in whatever order they come. */
export function makeIds(rows: Traits[], taken: Set<string>) {
  const stemOf = memoize((name: string) => slug(name) || shortHash(name).slice(0, 6));
  const tries = new Map<string, number>();
  const sorted = rows
    .map((row) => ({ row, key: orderOf(row) }))
    .sort((a, b) => (a.key < b.key ? -1 : Number(a.key > b.key)));

  return sorted.map(({ row }) => {
    const { name, at } = row;
    const stem = stemOf(name) + (at ? `-${shortHash(`${at.x} ${at.y}`).slice(0, 5)}` : '');
    let [id, count] = [stem, tries.get(stem) ?? 1];
    while (taken.has(id)) id = `${stem}-${++count}`;
    if (count > 1) tries.set(stem, count);
    taken.add(id);
    return [row, id] as const;
  });
}
