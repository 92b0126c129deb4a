import type { Catalog } from './catalog';
import { groupsOf, linesOf, type Line } from './groups';
import { plainText } from './markdown';
import { perCatalog } from './perCatalog';
import type { LoreNote, Marker } from './schema';
import { createSearchIndex, matchRange, type Query, type TextRange } from './search';

const EXCERPT_LENGTH = 200;
/** Short enough that the match is within two lines on the narrowest phone. */
const LEAD_IN = 28;

const texts = new WeakMap<LoreNote, string>();

function textOf(note: LoreNote) {
  let text = texts.get(note);
  if (text === undefined) texts.set(note, (text = plainText(note.body)));
  return text;
}

const titleOf = ({ title }: LoreNote) => title;
const noteGroups = perCatalog(({ notes }) => groupsOf(notes, 'Other notes'));
const titleIndex = perCatalog(({ notes }) => createSearchIndex(notes, titleOf));
const textIndex = perCatalog(({ notes }) => createSearchIndex(notes, titleOf, textOf));

/** All that the first search would have to wait for, in small steps. */
export function* prepareSearch(catalog: Catalog) {
  for (const note of catalog.notes) yield textOf(note);
  yield titleIndex(catalog);
  yield textIndex(catalog);
}

/** Every note, in the order of the list. */
export const readingOrder = perCatalog((catalog) =>
  noteGroups(catalog).flatMap(({ members }) => members),
);

/** The marker whose found mark is the note's tick. */
export function collectibleOf(catalog: Catalog, note: LoreNote): Marker | undefined {
  const marker = catalog.marker(note.markerId);
  return marker?.collectible ? marker : undefined;
}

/** These notes under their headings or, in a search, title matches and then those in the text. */
export function noteLines(
  catalog: Catalog,
  notes: readonly LoreNote[],
  query: Query,
): Line<LoreNote>[] {
  if (query.state !== 'ready') return linesOf(noteGroups(catalog), notes);
  const byTitle = new Set(titleIndex(catalog).find(query));
  const byText = textIndex(catalog)
    .find(query)
    .filter((note) => !byTitle.has(note));
  const groups = [
    { heading: 'In the title', members: [...byTitle] },
    { heading: 'In the text', members: byText },
  ];
  return linesOf(groups, notes);
}

/** A note's opening words, or those round the query's match. */
export function excerptOf(note: LoreNote, query: Query): { text: string; range?: TextRange } {
  const text = textOf(note);
  const match = matchRange(text, query);
  const start = match && match.start > LEAD_IN ? wordBefore(text, match.start) : 0;
  const end = Math.max(start + EXCERPT_LENGTH, match?.end ?? 0);
  const opening = start > 0 ? '…' : '';
  const shift = opening.length - start;
  return {
    text: opening + text.slice(start, end) + (end < text.length ? '…' : ''),
    range: match && { start: match.start + shift, end: match.end + shift },
  };
}

/** Where the first whole word of the lead-in to `at` starts. */
function wordBefore(text: string, at: number) {
  const space = text.indexOf(' ', at - LEAD_IN);
  return space < 0 ? at : Math.min(space + 1, at);
}
