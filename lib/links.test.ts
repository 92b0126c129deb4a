import fc from 'fast-check';

import { linkTo, parseLink } from './links';
import type { Destination } from './routes';

it.each([
  ['/', { name: 'Map' }],
  ['/map', { name: 'Map' }],
  ['/map?focus=a,b%2Cc', { name: 'Map', params: { focus: ['a', 'b,c'] } }],
  ['/map?x=4096&y=0&z=3', { name: 'Map', params: { x: 4096, y: 0, z: 3 } }],
  ['/map?x=left&y=&focus=', { name: 'Map' }],
  ['/map?missing=chests&region=', { name: 'Map', params: { missing: 'chests', region: '' } }],
  ['/map?plan', { name: 'Map', params: { plan: true } }],
  ['/database', { name: 'Database' }],
  ['/database?q=iron%20bar', { name: 'Database', params: { query: 'iron bar' } }],
  ['/entry/a%2Fb', { name: 'Entry', params: { id: 'a/b' } }],
  ['/entry/__proto__', { name: 'Entry', params: { id: '__proto__' } }],
  ['/quests/', { name: 'Quests' }],
  ['/quest/%C3%B6%201', { name: 'Quest', params: { id: 'ö 1' } }],
  ['/lore#top', { name: 'Lore' }],
  ['/note/song?utm_source=chat', { name: 'Note', params: { id: 'song' } }],
  ['/saved', { name: 'Saved' }],
  ['/plan', { name: 'Plan' }],
  ['wildmark://entry/plank', { name: 'Entry', params: { id: 'plank' } }],
])('reads %s', (link, destination) => {
  expect(parseLink(link)).toEqual(destination);
});

it.each([
  '/nowhere',
  '/entry',
  '/entry/%E0%A4',
  '/saved/1',
  '//host/map',
  'https://host/map',
  'map',
])('does not take %s for one of the app’s', (link) => expect(parseLink(link)).toBeUndefined());

it('reads back every link that it writes, whatever the ids', () => {
  const id = fc.string({ unit: 'grapheme', minLength: 1 });
  const destinations = fc.oneof(
    fc.record({ name: fc.constantFrom('Entry', 'Quest', 'Note'), params: fc.record({ id }) }),
    fc.record({
      name: fc.constant('Map'),
      params: fc.record({
        focus: fc.array(fc.oneof(id, fc.string({ minLength: 1 })), { minLength: 1 }),
        named: id,
      }),
    }),
  );
  fc.assert(
    fc.property(destinations, (destination: Destination) => {
      expect(parseLink(linkTo(destination))).toEqual(destination);
    }),
    { seed: 7 },
  );
});
