import { formatBytes, formatPercent } from './format';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999 * 1024, '999 KB'],
  [1020 * 1024, '1 MB'],
  [3_500_000, '3.3 MB'],
  [130_000_000, '124 MB'],
])('writes %d bytes as %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));

it.each([
  [0, 0, '0%'],
  [1, 688, '<1%'],
  [29, 100, '29%'],
  [687, 688, '99%'],
  [688, 688, '100%'],
])('shows %i of %i as %s', (part, total, text) => {
  expect(formatPercent(part, total)).toBe(text);
});
