import { PLACES } from './gazetteer';
import { HIGHWAYS, RIVERS, TRAILS } from './routes';
import { groundAt, land, tarn } from './terrain';
import { distance } from '../maths/lines';

test('no place or road lies in the sea or the Tarn', () => {
  const points = [...Object.values(PLACES), ...HIGHWAYS.flat(), ...TRAILS.flat()];
  expect(points.filter(({ x, y }) => land(x, y) < 0 || tarn(x, y) > 0)).toEqual([]);
});

test.each(RIVERS)('$name ends in the sea, a lake or another river', (river) => {
  const mouth = river.course.at(-1);
  const others = RIVERS.filter((other) => other !== river).flatMap(({ course }) => course);
  const joins = others.some((point) => distance(point, mouth) < 30);
  expect(joins ? ['river'] : ['sea', 'lake']).toContain(groundAt(mouth));
});
