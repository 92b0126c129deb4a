import fc from 'fast-check';

import { createSearchIndex, fold, matchRange, parseQuery } from './search';

const find = (names: string[], typed: string) =>
  createSearchIndex(names, (name) => name).find(parseQuery(typed));

function stressed(text: string, typed: string) {
  const range = matchRange(text, parseQuery(typed));
  if (!range) return text;
  const { start, end } = range;
  return `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`;
}

test('ranks the start, then a later word, then a substring, each alphabetically', () => {
  const ranked = ['Írian Bow', 'iron bar', 'Iron Ore', 'Cast-Iron', 'Fire Iris', 'Birch', 'Fir'];
  expect(find([...ranked, 'Oak'].reverse(), 'ir')).toEqual(ranked);
});

test.each(["miner's", 'miner’s', 'miners'])('%s finds either apostrophe', (typed) => {
  expect(find(["Miner's Pick", 'Miner’s Pick', 'Mine'], typed)).toHaveLength(2);
});

test.each([
  ['  iron   ore ', 'Iron Ore'],
  ['iron ore', ' Iron \u00a0Ore'],
  ['epee', 'Épée'],
  ['épée', 'E\u0301pe\u0301e'],
  ['e\u0301pe\u0301e', 'Épée'],
  ['istanbul', 'İstanbul'],
  ['KILIÇ', 'Kılıç'],
  ['kılıç', 'KILIC'],
  ['МЕЧ', 'Железный меч'],
  ['елка', 'Ёлка'],
  ['ΞΙΦΟΣ', 'Ξίφος'],
  ['ασ', 'ΑΣΠΙΔΑ'],
  ['strasse', 'Straße'],
  ['oeuf', 'Œuf'],
  ['kiem', 'Kiếm'],
  ['鉄の', '鉄の剣'],
  ['“old”', 'The "Old" Road'],
  ['10-12', 'Level 10–12'],
  ['(r', 'Axe (rusty)'],
  ['+1', 'Ring +1'],
  ['a*', 'Grade A*'],
])('%j finds %j', (typed, name) => {
  expect(find([name, 'Zzz'], typed)).toEqual([name]);
});

test.each(['.*', 'i.', '[a-z]', 'ir+', '\\w', '(('])('%s is not a pattern', (typed) => {
  expect(find(['Iron'], typed)).toEqual([]);
});

test.each([
  ['', 'empty'],
  ['   ', 'empty'],
  ['i', 'short'],
  [' i ', 'short'],
  ['e\u0301', 'short'],
  ['ß', 'short'],
  ['검', 'short'],
  ['🗡', 'short'],
  ["''", 'short'],
  ['ir', 'ready'],
])('the query %j is %s', (typed, state) => {
  expect(parseQuery(typed).state).toBe(state);
  expect(find(['ir'], typed)).toHaveLength(state === 'ready' ? 1 : 0);
});

test('lists every row alphabetically, namesakes in their own order', () => {
  const rows = ['Oak', 'Élan', 'ash', 'Oak'].map((name, id) => ({ name, id }));
  expect(createSearchIndex(rows, ({ name }) => name).all.map(({ id }) => id)).toEqual([2, 1, 0, 3]);
});

test('searches bodies across line breaks, in the order of their titles', () => {
  const notes = [
    { title: 'Song', body: 'A tale of the cold\nforge.' },
    { title: 'Ledger', body: 'We left the cold forge.' },
    { title: 'The Cold Forge', body: 'Nothing.' },
  ];
  const index = createSearchIndex(
    notes,
    ({ title }) => title,
    ({ body }) => body,
  );
  expect(index.find(parseQuery('cold forge'))).toEqual([notes[1], notes[0]]);
});

test.each([
  ['Iron Ore', 'ir', '[Ir]on Ore'],
  ['Fire Iris', 'ir', 'Fire [Ir]is'],
  ['Birch', 'ir', 'B[ir]ch'],
  ['Miner’s Pick', 'miners p', '[Miner’s P]ick'],
  ['Miner’s Pick', 'miner', '[Miner]’s Pick'],
  ['  Old   Iron', 'iron', '  Old   [Iron]'],
  ['E\u0301pe\u0301e longue', 'epe', '[E\u0301pe\u0301]e longue'],
  ['Große Straße', 'stras', 'Große [Straß]e'],
  ['İİ Axe', 'axe', 'İİ [Axe]'],
  ['🗡 Blade', 'bl', '🗡 [Bl]ade'],
  ['Iron', 'i', 'Iron'],
  ['Iron', 'zz', 'Iron'],
])('in %j, %j is stressed as %j', (text, typed, expected) => {
  expect(stressed(text, typed)).toBe(expected);
});

test('whatever is found has a range that holds the query', () => {
  const unit = fc.constantFrom(...'aAbsßé İı’-(æё', 'e\u0301', '\n');
  const property = fc.property(fc.string({ unit }), fc.nat(8), fc.nat(5), (text, from, length) => {
    const query = parseQuery(text.slice(from, from + length));
    fc.pre(query.state === 'ready');
    const { start, end } = matchRange(text, query)!;
    expect(find([text], query.text)).toEqual([text]);
    expect(fold(text.slice(start, end))).toContain(query.key);
  });
  fc.assert(property, { seed: 11, numRuns: 300 });
});
