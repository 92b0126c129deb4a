import { fold } from '@/lib/search';

const MOST_WORDS = 8;

/** "Miner's Pick" as miners-pick. Empty for a name without letters or digits. */
export function slug(name: string) {
  const words = fold(name.replaceAll('+', ' plus ')).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.slice(0, MOST_WORDS).join('-').normalize();
}
