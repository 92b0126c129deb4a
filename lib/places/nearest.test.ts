import { marker } from '@/test/fixtures/world';

import { nearestWorthVisiting, nextStop } from './nearest';

const veins = [0, 10, 12, -11, 40].map((x) => marker(`at ${x}`, 'Vein', x, 0));
const found =
  (...xs: number[]) =>
  (id: string) =>
    xs.some((x) => id === `at ${x}`);

function walkFromFirst(isFound: (id: string) => boolean) {
  const walked = [veins[0]];
  for (let next; (next = nextStop(veins, walked, isFound));) walked.push(next);
  return walked.map(({ x }) => x);
}

it('walks outward from the first stop, to each marker once', () => {
  expect(walkFromFirst(found())).toEqual([0, 10, -11, 12, 40]);
});

it('walks past what is found', () => {
  expect(walkFromFirst(found(0, 10, 40))).toEqual([0, -11, 12]);
});

it.each([
  ['the nearest', [], 12],
  ['one that is not found over a nearer one that is', [12, 10], 0],
  ['the nearest when all are found', [0, 10, 12, -11, 40], 12],
])('goes to %s', (_, foundAt, x) => {
  expect(nearestWorthVisiting(veins, { x: 13, y: 5 }, found(...foundAt)).x).toBe(x);
});
