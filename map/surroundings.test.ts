import fc from 'fast-check';

import { TILE_SIZE } from '@/lib/geometry';

import { scaleAt, visibleBox } from './camera/projection';
import { encloses } from './plane';
import { passingSurroundings, surroundingsOf } from './surroundings';

const map = { width: 65536, height: 65536, maxZoom: 8 };
const frame = { map, width: 390, height: 844 };
const start = { x: 32768, y: 32768, zoom: 6 };

function pixelsOf({ z, left, top, right, bottom }) {
  const span = TILE_SIZE / scaleAt(z, map);
  return {
    left: left * span,
    top: top * span,
    right: (right + 1) * span,
    bottom: (bottom + 1) * span,
  };
}

it('keeps tiles under the whole view, and pins over it whenever the zoom rests', () => {
  const near = fc.integer({ min: -600, max: 600 });
  const steps = fc.record({
    across: near,
    down: near,
    zoom: fc.option(fc.integer({ min: 400, max: 800 }), { freq: 2 }),
    midZoom: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(steps, { minLength: 1 }), (walk) => {
      let camera = start;
      let around = surroundingsOf(camera, frame, 2);
      for (const { across, down, zoom, midZoom } of walk) {
        camera = {
          x: camera.x + across,
          y: camera.y + down,
          zoom: zoom ? zoom / 100 : camera.zoom,
        };
        around = midZoom
          ? passingSurroundings(camera, frame, around)
          : surroundingsOf(camera, frame, 2, around);
        const view = visibleBox(camera, frame, 0);
        expect(encloses(pixelsOf(around.tiles), view)).toBe(true);
        expect(midZoom || encloses(around.region, view)).toBe(true);
      }
    }),
    { seed: 3, numRuns: 200 },
  );
});

it('moves on at most once in 128 points of a steady pan', () => {
  const stops = new Set([surroundingsOf(start, frame, 2)]);
  for (let points = 0; points <= 1280; points += 4) {
    const camera = { ...start, x: start.x + points / scaleAt(start.zoom, map) };
    stops.add(surroundingsOf(camera, frame, 2, [...stops].at(-1)));
  }
  expect(stops.size).toBe(10);
});

it('leaves the pins alone in mid-zoom, and goes back to sharp tiles after a zoom that returns', () => {
  const before = surroundingsOf(start, frame, 2);
  const between = passingSurroundings({ ...start, zoom: 4.5 }, frame, before);
  expect(between.region).toBe(before.region);
  expect(between.tiles.z).toBe(4);
  expect(surroundingsOf(start, frame, 2, between)).toEqual(before);
});

it('changes tiles once for each level of a zoom out', () => {
  const stops = new Set([surroundingsOf(start, frame, 2)]);
  for (let zoom = start.zoom; zoom >= 4; zoom -= 1 / 32) {
    stops.add(passingSurroundings({ ...start, zoom }, frame, [...stops].at(-1)));
  }
  expect([...stops].map(({ tiles }) => tiles.z)).toEqual([6, 5, 4]);
});
