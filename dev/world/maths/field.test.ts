import { depthInDiscs, depthInside, distanceTo, sampled } from './field';
import { distance, oval } from './lines';
import { randomFor } from './random';

const random = randomFor('field test');
const anywhere = (count) =>
  Array.from({ length: count }, () => ({
    x: random.between(50, 8140),
    y: random.between(50, 8140),
  }));

test('a sampled field keeps a slope between its samples, and its edge value beyond the world', () => {
  const field = sampled((x, y) => x + 2 * y, 512);
  expect(field(100.5, 3000)).toBeCloseTo(6100.5);
  expect(field(-40, 10)).toBeCloseTo(20);
  expect(field(9000, 0)).toBeCloseTo(8192, 1);
});

test('distanceTo is within a cell of the true distance', () => {
  const points = anywhere(40);
  const field = distanceTo(points, 32);
  for (const probe of anywhere(200)) {
    const nearest = Math.min(...points.map((point) => distance(point, probe)));
    expect(Math.abs(field(probe.x, probe.y) - nearest)).toBeLessThan(32);
  }
});

test('an outline inside another is an island', () => {
  const lake = depthInside([oval(4000, 4000, 1000, 1000), oval(4000, 4000, 400, 400)]);
  expect(lake(4600, 4000)).toBeCloseTo(200, -1);
  expect(lake(4100, 4000)).toBeCloseTo(-300, -1);
  expect(lake(4000, 5500)).toBeCloseTo(-500, -1);
});

test('depthInDiscs changes sign at the rim', () => {
  const pond = depthInDiscs([{ x: 800, y: 800, radius: 100 }], 16);
  expect(pond(890, 800)).toBeCloseTo(10);
  expect(pond(800, 910)).toBeCloseTo(-10);
  expect(pond(4000, 4000)).toBeLessThan(0);
});
