import { catalogOf, entry } from '@/test/fixtures/world';

import { parseQuery } from '../search';
import { filterEntries, NO_FILTERS, searchEntries, sortEntries, tiersInUse } from './browse';
import { numericStats, statNumber, statText } from './stats';

const ids = (entries) => entries.map(({ id }) => id).join(' ');
const withStats = (stats) => entry('x', 'X', { stats });

test.each([
  [{ categoryIds: ['weapons'] }, 'sword shield'],
  [{ categoryIds: ['weapons', 'creatures'] }, 'wolf sword shield'],
  [{ categoryIds: ['weapons', 'creatures'], tiers: [1, 2] }, 'wolf sword'],
  [{ tiers: [2], favouritesOnly: true }, 'wolf'],
  [{ tiers: [2], craftableOnly: true }, 'sword'],
])('the filters %j leave %s', (filters, expected) => {
  const all = searchEntries(catalogOf(), parseQuery(''));
  const favourites = new Set(['wolf', 'log', 'gone']);
  expect(ids(filterEntries(all, { ...NO_FILTERS, ...filters }, favourites))).toBe(expected);
});

const axes = catalogOf({
  entries: [
    entry('plain', 'Axe', { tier: 1, stats: { Damage: 9 } }),
    entry('war', 'War Axe', { tier: 10, stats: { Damage: '12-18' } }),
    entry('toy', 'Toy Axe', { tier: -1 }),
    entry('pick', 'Pickaxe', { tier: 1, stats: { Damage: 100 } }),
  ],
});

test.each([
  [undefined, 'plain toy war pick'],
  [{ by: 'name', descending: false }, 'plain pick toy war'],
  [{ by: 'name', descending: true }, 'war toy pick plain'],
  [{ by: 'tier', descending: true }, 'war plain pick toy'],
  [{ by: 'stat', stat: 'Damage', descending: true }, 'pick war plain toy'],
  [{ by: 'stat', stat: 'Damage', descending: false }, 'plain war pick toy'],
])('the order %j gives %s', (order, expected) => {
  expect(ids(sortEntries(axes, searchEntries(axes, parseQuery('axe')), order))).toBe(expected);
});

test('offers the tiers in use, unlisted ones in grey', () => {
  expect(tiersInUse(axes).map(({ tier, count }) => [tier.level, tier.colour, count])).toEqual([
    [-1, '#9E9E9E', 1],
    [1, '#3C8F3A', 2],
    [10, '#9E9E9E', 1],
  ]);
});

test.each([
  [0, 0],
  ['12-18', 12],
  ['12–18', 12],
  ['110/120', 110],
  ['+3', 3],
  ['-5%', -5],
  ['−5', -5],
  ['×1.5', 1.5],
  ['.5 s', 0.5],
  ['1,200,000 gold', 1_200_000],
  ['1 200', 1200],
  ['1,5 kg', 1.5],
  ['0,125', 0.125],
  ['2 min', 120],
  ['10m', 10],
  ['Strong', undefined],
  ['', undefined],
])('the stat %j sorts as %s', (value, number) => {
  expect(statNumber(withStats({ Stat: value }), 'Stat')).toBe(number);
});

test('a stat named like a built-in is absent like any other', () => {
  expect(statNumber(withStats({}), 'constructor')).toBeUndefined();
  expect(statText(withStats({}), 'constructor')).toBeUndefined();
});

test('offers the stats that are mostly numbers, the commonest first', () => {
  const stats = [
    { Range: '20m', Value: 1, Mode: '3-Round Burst' },
    { Value: 2, Mode: 'Single' },
    { Value: 3, Mode: 'Automatic' },
  ];
  expect(numericStats(stats.map(withStats))).toEqual(['Value', 'Range']);
});
