import { percentOf } from './percent';

it.each([
  [0, 0, '0%'],
  [1, 688, '<1%'],
  [29, 100, '29%'],
  [687, 688, '99%'],
  [688, 688, '100%'],
])('shows %i of %i as %s', (part, total, text) => {
  expect(percentOf(part, total)).toBe(text);
});
