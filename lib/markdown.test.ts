import { imageKeyOf, imageKeysIn, linkTarget, plainText } from './markdown';

test.each([
  ['a.png', 'a.png'],
  ['images/a.png', 'a.png'],
  ['./images/maps/a.png', 'maps/a.png'],
  ['%C3%B6%201.png', 'ö 1.png'],
  ['https://example.org/a.png', undefined],
  ['//example.org/a.png', undefined],
  ['data:image/png;base64,AAAA', undefined],
  ['file:///a.png', undefined],
  ['/a.png', undefined],
  ['../a.png', undefined],
  ['%2E%2E/a.png', undefined],
  ['%E0.png', undefined],
  ['', undefined],
])('the picture %j has the key %j', (source, key) => {
  expect(imageKeyOf(source)).toBe(key);
});

test.each([
  ['/entry/a%2Fb', { name: 'Entry', params: { id: 'a/b' } }],
  ['wildmark://quest/forge', { name: 'Quest', params: { id: 'forge' } }],
  ['https://example.org/a', 'https://example.org/a'],
  ['http://example.org', undefined],
  ['//example.org', undefined],
  ['tel:123', undefined],
  ['javascript:void(0)', undefined],
  ['/nowhere', undefined],
])('the link %j leads to %j', (href, target) => {
  expect(linkTarget(href)).toEqual(target);
});

test.each([
  ['The coal is **gone**.', 'The coal is gone.'],
  ['# Day one\r\n\r\n> Over\r\n> and out', 'Day one · Over and out'],
  ['- [a lantern](/entry/storm-lantern)\n- rope', 'a lantern · rope'],
  ['| a | b |\n| - | - |\n| 1 | |', 'a · b · 1'],
  ['![The landing](landing.png)\n\nDusk', 'Dusk'],
  ['![Far away](https://example.org/a.png)', 'Far away'],
  ['<b>2 * 3</b> &amp; snake_case \\*', '<b>2 * 3</b> & snake_case *'],
  ['one\\\ntwo `three`\n\n```\nfour\n```', 'one two three · four'],
  ['“Go.”\n\nSo we went.', '“Go.” So we went.'],
  ['', ''],
])('%j reads as %j', (markdown, text) => {
  expect(plainText(markdown)).toBe(text);
});

test('a text asks for its hosted pictures, wherever they stand', () => {
  const text =
    '![](a.png) *[![b](images/b.png)](/map)* ![](https://example.org/c.png) `![](d.png)`';
  expect(imageKeysIn(text)).toEqual(['a.png', 'b.png']);
});
