import { distance } from 'fastest-levenshtein';

import { fold } from '@/lib/search';

/** One letter makes another word of too many shorter ones: horse and house, bat and boat. */
const SHORTEST_MISTYPED = 6;
const SHORTEST_CLIPPED = 5;

const NUMERAL = /\p{N}|^[ivxlc]+$/u;

/** Signs and marks within a number are part of it: 1.5 is not 15. */
const wordsOf = (text: string): string[] =>
  fold(text).match(/[-+]?\p{N}+(?:\S\p{N}+)*|[\p{L}\p{M}]+|[\p{S}%]/gu) ?? [];

const unrepeated = (words: string[]) =>
  words.filter((word, at) => word !== words[at - 1] || NUMERAL.test(word));

const unspaced = (words: string[]) => words.join(' ').replace(/ (?!\p{N})/gu, '');

const undoubled = (word: string) => word.replace(/(.)\1+/gu, '$1');

function isMisspelling(a: string, b: string) {
  const at = a.split('').findIndex((letter, index) => letter !== b[index]);
  if (at === 0 || NUMERAL.test(a) || NUMERAL.test(b)) return false;
  // In scripts without spaces, one character can be a word.
  if (!/^[\p{Ll}\p{M}]+$/u.test(a + b)) return false;
  const swapped = a.slice(0, at) + a.charAt(at + 1) + a.charAt(at) + a.slice(at + 2);
  if (swapped === b || undoubled(a) === undoubled(b)) return true;
  const shortest = a.length === b.length ? SHORTEST_MISTYPED : SHORTEST_CLIPPED;
  return Math.max(a.length, b.length) >= shortest && distance(a, b) === 1;
}

/** Whether two texts differ only in case, accents, punctuation, spaces or one word's spelling. */
export function isSlip(text: string, other: string) {
  const [words, others] = [unrepeated(wordsOf(text)), unrepeated(wordsOf(other))];
  if (unspaced(words) === unspaced(others)) return true;
  const changed = words.flatMap((word, at) => (word === others[at] ? [] : { word, at }));
  return (
    words.length === others.length &&
    changed.length <= 1 &&
    changed.every(({ word, at }) => isMisspelling(word, others[at] ?? ''))
  );
}

const MOST_EDITED = 0.15;

/** Close enough to be the same step in other words, or a different step in nearly the same ones. */
export const isSimilar = (text: string, other: string) =>
  distance(text, other) <= Math.max(text.length, other.length) * MOST_EDITED;
