import MarkdownIt from 'markdown-it';

import { linkTarget } from '@/lib/markdown';

import { quote } from '../problems';
import type { SourceRow } from '../tables/row';
import type { Targets } from './targets';

// Not the app's parser, which has already dropped the pictures that it could not show.
const parser = new MarkdownIt();

/** An address after `](`, or after `]:` in a definition. */
const ADDRESS = /(?<=\][(:]\s{0,9})(?:<([^<>\n]*)>|((?:\\.|\([^\s()]*\)|[^\s()\\])+))/g;
const HAS_SCHEME = /^([a-z][a-z0-9+.-]*:|\/\/)/i;

function checkLink(link: string, row: SourceRow, field: string, targets: Targets) {
  const expect = (table: Exclude<keyof Targets, 'pictures'>, ids: string | string[] = []) => {
    for (const id of [ids].flat()) targets[table].expectId(row, field, id, link);
  };
  const to = linkTarget(link);
  if (typeof to === 'string') return;
  if (!to) {
    const message = `${quote(link)} is neither a path of the app nor https, so it is plain text.`;
    row.warn(field, message, link);
  }
  if (to?.name === 'Entry') expect('entries', to.params.id);
  if (to?.name === 'Quest') expect('quests', to.params.id);
  if (to?.name === 'Note') expect('notes', to.params.id);
  if (to?.name === 'Map') {
    expect('markers', to.params?.focus);
    expect('entries', to.params?.entry);
    expect('entries', to.params?.gather);
    expect('quests', to.params?.quest);
  }
}

/** A field's Markdown, with its links checked and each picture's name replaced by its key. */
export function markdownOf(row: SourceRow, field: string, targets: Targets) {
  const text = row.optional(field);
  if (!text?.includes('[')) return text;
  const keys = new Map<string, string | undefined>();

  for (const token of parser.parse(text, {}).flatMap(({ children }) => children ?? [])) {
    const [link, picture] = [token.attrGet('href'), token.attrGet('src')];
    if (link !== null) checkLink(link, row, field, targets);
    if (picture === null) continue;
    if (HAS_SCHEME.test(picture)) {
      row.warn(field, `${quote(picture)} is not shown: pictures must be in the source.`, picture);
    } else {
      keys.set(picture, targets.pictures.resolve(row, field, parser.normalizeLinkText(picture)));
    }
  }

  // The parser keeps no positions, so the addresses are found again in the text.
  return text.replace(ADDRESS, (written, bracketed?: string, bare?: string) => {
    const address = parser.normalizeLink(parser.utils.unescapeAll(bracketed ?? bare ?? ''));
    return keys.get(address) ?? written;
  });
}
