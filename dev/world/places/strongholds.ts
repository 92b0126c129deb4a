import type { Point } from '@/lib/geometry';

import { house } from '../buildings/house';
import { battlements, broken, flaggedSpire, spire, tower } from '../buildings/tower';
import { crenellated, crumbling, gated, wall } from '../buildings/wall';
import { TILE } from '../drawing/colour';
import { type Drawing, type Figure, scene, stand } from '../drawing/figure';
import { PLACES } from '../geography/gazetteer';
import { toRoad } from '../geography/terrain';
import { closed, type Line, line, moved, segments, towards } from '../maths/lines';
import { randomFor } from '../maths/random';

/** The stretches of wall round a ring of towers, each stopping at a tower's side. */
function betweenTowers(corners: Line): [Point, Point][] {
  return segments(closed(corners)).map(([from, to]) => {
    const inset = 15 / Math.hypot(to.x - from.x, (to.y - from.y) * 2);
    return [towards(from, to, inset), towards(to, from, inset)];
  });
}

export function keep(stone: string, roof: string): Drawing {
  const turret = (radius: number, height: number) =>
    tower({ radius, height, stone, crown: flaggedSpire(roof) });
  return scene([
    stand(turret(25, 150), 0, -30),
    stand(turret(15, 96), 54, -14),
    stand(turret(15, 88), -52, -4),
    stand(house({ wall: stone, roof, walling: 'stone', length: 72, width: 46, height: 56 }), 0, 0),
    stand(tower({ radius: 16, height: 66, stone, crown: battlements }), -8, 26),
  ]);
}

/** The towers of Wickham Cross stand so that each road meets the middle of a wall. */
const WICKHAM_TOWERS = line([
  -14, -238, 92, -232, 236, -150, 312, -16, 300, 84, 170, 204, 6, 244, -92, 236, -244, 150, -316,
  22, -296, -74, -176, -196,
]);

export function wickhamWalls(): Figure[] {
  const { x, y } = PLACES['wickham-cross'];
  const corners = WICKHAM_TOWERS.map((corner) => moved(corner, x, y));
  const turret = tower({ radius: 17, height: 54, crown: spire(TILE) });
  const walls = betweenTowers(corners).map(([from, to]) => {
    const middle = towards(from, to, 0.5);
    return wall(from, to, toRoad(middle.x, middle.y) < 30 ? gated(42) : crenellated(28));
  });
  return [...walls, ...corners.map((corner) => stand(turret, corner.x, corner.y + 6))];
}

export function wolfstoneKeep(): Figure[] {
  const random = randomFor('wolfstone');
  const stone = '#A3A5AC';
  const corners = line([-180, 0, -70, -96, 96, -90, 184, 10, 84, 104, -56, 100]);
  const elevations = [
    crenellated(50),
    crenellated(50),
    crumbling(random, 34, 10),
    crumbling(random, 8, 34),
    gated(58),
  ];
  return [
    ...betweenTowers(corners).map(([from, to], at) =>
      wall(from, to, elevations[at] ?? crenellated(44), stone),
    ),
    ...corners.map(({ x, y }, at) =>
      stand(
        tower({
          radius: 24,
          height: at % 2 ? 66 : 92,
          stone,
          crown: at % 2 ? broken : battlements,
        }),
        x,
        y + 8,
      ),
    ),
    stand(tower({ radius: 44, height: 180, stone, crown: battlements }), -14, -16),
    stand(tower({ radius: 19, height: 205, stone, crown: flaggedSpire('#474A63') }), 34, -24),
    stand(
      house({ wall: stone, roof: '#474A63', walling: 'stone', length: 70, width: 40, height: 48 }),
      50,
      16,
    ),
  ];
}
