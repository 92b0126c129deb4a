import { formatBytes } from './formatBytes';

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [999 * 1024, '999 KB'],
  [1020 * 1024, '1 MB'],
  [3_500_000, '3.3 MB'],
  [130_000_000, '124 MB'],
])('writes %d bytes as %s', (bytes, text) => expect(formatBytes(bytes)).toBe(text));
