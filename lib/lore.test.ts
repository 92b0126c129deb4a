import { catalogOf } from '@/test/fixtures/world';

import { collectibleOf, excerptOf, noteLines, readingOrder } from './lore';
import { parseQuery } from './search';

const note = (title, body, group?, markerId?) => ({ id: title, title, body, group, markerId });
const catalog = catalogOf({
  loreNotes: [
    note('Loose Leaf', 'The **miner’s** lamp.'),
    note('The Tower', 'Ask at the [landing](/map?focus=ferry).', 'Road'),
    note('Tally', 'One ferry\nsank.', 'River'),
    note('Old Ferry', 'The ferry ran.', 'Road'),
  ],
});
const names = (lines) => lines.map((line) => line.heading ?? line.title);

test.each([
  ['', ['Road', 'The Tower', 'Old Ferry', 'River', 'Tally', 'Other notes', 'Loose Leaf']],
  ['ferry', ['In the title', 'Old Ferry', 'In the text', 'Tally']],
  ['ferry sank', ['In the text', 'Tally']],
  ["miner's lamp", ['In the text', 'Loose Leaf']],
  ['focus', []],
  ['**', []],
])('searching for %j lists %j', (typed, expected) => {
  expect(names(noteLines(catalog, catalog.notes, parseQuery(typed)))).toEqual(expected);
});

test('a search keeps within the filter', () => {
  const lines = noteLines(catalog, [catalog.note('Tally')], parseQuery('ferry'));
  expect(names(lines)).toEqual(['In the text', 'Tally']);
});

test('pages turn in the order of the list', () => {
  expect(names(readingOrder(catalog))).toEqual(['The Tower', 'Old Ferry', 'Tally', 'Loose Leaf']);
});

test.each([
  ['chest-1', 'chest-1'],
  ['forge', undefined],
  ['gone', undefined],
  [undefined, undefined],
])('a note at marker %j takes its tick from %j', (markerId, expected) => {
  expect(collectibleOf(catalog, note('A', '', undefined, markerId))?.id).toBe(expected);
});

test.each([
  ['Short.', '', /^Short\.$/, undefined],
  ['word '.repeat(100), 'zzqq', /^word .{195}…$/, undefined],
  ['An Élan, early.', 'elan', /^An Élan, early\.$/, 'Élan'],
  [`${'word '.repeat(100)}the *miner’s* end`, 'miners', /^…(word ){4}the miner’s end$/, 'miner’s'],
  [`${'山'.repeat(100)}灯台`, '灯台', /^…灯台$/, '灯台'],
])('excerpt %#', (body, typed, shape, stressed) => {
  const { text, range } = excerptOf(note('A', body), parseQuery(typed));
  expect(text).toMatch(shape);
  expect(range && text.slice(range.start, range.end)).toBe(stressed);
});
