// The one search of the app. It ignores case, accents, apostrophes and spare spaces, and ranks:
// the text starts with the query, then a later word does, then it occurs anywhere.
import deburr from 'lodash/deburr';

import { groupBy } from './collections';

export interface Query {
  /** As typed, without outer spaces: for messages. */
  text: string;
  key: string;
  state: 'empty' | 'short' | 'ready';
}

/** Positions in the original text, as `slice` takes them. */
export interface TextRange {
  start: number;
  end: number;
}

interface SearchIndex<Row> {
  /** Every row, alphabetically. */
  all: readonly Row[];
  /** The matches, best first. None unless the query is ready. */
  find(query: Query): Row[];
}

const MIN_QUERY_LENGTH = 2;
const WORD_BREAKS = new Set(' -_/\\.,:;!?¡¿&+*#|()[]{}<>"·、。「」');

const BEYOND_ASCII = /[^ -~]/;
const APOSTROPHES = /['`´‘’ʼ′]/g;
const INVISIBLES = /[\u00ad\u200b-\u200f\u2060\ufeff]/g;
const QUOTES = /[“”„«»]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const SPARE_SPACE = /\s{2,}|[^\S ]/g;
const CHARACTER_TAIL = /^[\u0300-\u036f\udc00-\udfff]*/;

function foldUntrimmed(text: string) {
  const bare = text.replace(APOSTROPHES, '');
  const letters = BEYOND_ASCII.test(bare)
    ? deburr(bare.normalize('NFKD').toLowerCase())
        .replace(/ς/g, 'σ')
        .replace(INVISIBLES, '')
        .replace(QUOTES, '"')
        .replace(DASHES, '-')
    : bare.toLowerCase();
  return letters.replace(SPARE_SPACE, ' ');
}

/** The form in which texts are compared. Keys sort with `<`, as `localeCompare` is slow on Hermes. */
export function fold(text: string): string {
  return foldUntrimmed(text).trim();
}

const countCharacters = (text: string) => [...text.normalize('NFC')].length;

export function parseQuery(typed: string): Query {
  const text = typed.trim();
  const key = fold(text);
  if (!text) return { text, key, state: 'empty' };
  const length = Math.min(countCharacters(text), countCharacters(key));
  return { text, key, state: length < MIN_QUERY_LENGTH ? 'short' : 'ready' };
}

/** The first occurrence from `first` on that starts a word. */
function wordStart(key: string, wanted: string, first: number) {
  for (let at = first; at >= 0; at = key.indexOf(wanted, at + 1)) {
    if (at === 0 || WORD_BREAKS.has(key.charAt(at - 1))) return at;
  }
  return undefined;
}

/**
 * Prepares rows for searching by name. With `bodyOf`, that text is searched instead, and the name
 * only gives the order.
 */
export function createSearchIndex<Row>(
  rows: readonly Row[],
  nameOf: (row: Row) => string,
  bodyOf?: (row: Row) => string,
): SearchIndex<Row> {
  const named = groupBy(rows, (row) => fold(nameOf(row)));
  const items: { row: Row; key: string }[] = [];
  // Without a comparator, `sort` orders as `<` does and never calls back into the interpreter.
  for (const name of [...named.keys()].sort()) {
    named.get(name)?.forEach((row) => items.push({ row, key: bodyOf ? fold(bodyOf(row)) : name }));
  }

  return {
    all: items.map(({ row }) => row),
    find({ key: wanted, state }) {
      if (state !== 'ready') return [];
      const atStart: Row[] = [];
      const atWord: Row[] = [];
      const inside: Row[] = [];
      for (const { row, key } of items) {
        const at = key.indexOf(wanted);
        if (at === 0) atStart.push(row);
        else if (at > 0) (wordStart(key, wanted, at) === undefined ? inside : atWord).push(row);
      }
      return atStart.concat(atWord, inside);
    },
  };
}

/** How much of a text it takes to make up `length` characters of its key. */
function lengthBeforeFolding(text: string, length: number) {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (foldUntrimmed(text.slice(0, middle)).trimStart().length < length) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The occurrence that gave a text its rank. Meant for the rows on screen, not for all matches. */
export function matchRange(text: string, { key: wanted, state }: Query): TextRange | undefined {
  if (state !== 'ready') return undefined;
  const key = fold(text);
  const first = key.indexOf(wanted);
  if (first < 0) return undefined;
  const at = wordStart(key, wanted, first) ?? first;
  const end = lengthBeforeFolding(text, at + wanted.length);
  return {
    start: lengthBeforeFolding(text, at + 1) - 1,
    end: end + (CHARACTER_TAIL.exec(text.slice(end))?.[0].length ?? 0),
  };
}
