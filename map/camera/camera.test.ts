import fc from 'fast-check';

import { centreOf, followFingers } from '../gestures/fingers';
import { boxAround, distance } from '../plane';
import { aim, overview } from './aim';
import { clampCamera, clampStep } from './limits';
import { flight, glide } from './paths';
import { clearBox, toMap, toScreen } from './projection';

fc.configureGlobal({ seed: 3, numRuns: 300 });

const within = (min, max) => fc.integer({ min: min * 100, max: max * 100 }).map((n) => n / 100);
const points = (min, max) => fc.record({ x: within(min, max), y: within(min, max) });
const cameras = fc.record({
  x: within(-9000, 20000),
  y: within(-9000, 20000),
  zoom: within(-2, 9),
});
const stages = fc
  .record({
    width: within(320, 1400),
    height: within(568, 1000),
    insets: fc.record({
      top: within(0, 200),
      right: within(0, 60),
      bottom: within(0, 300),
      left: within(0, 60),
    }),
    shape: points(20, 256),
    maxZoom: fc.integer({ min: 0, max: 7 }),
  })
  .map(({ shape, maxZoom, ...view }) => {
    const map = { width: shape.x * 2 ** maxZoom, height: shape.y * 2 ** maxZoom, maxZoom };
    return { ...view, map, zoomLimit: maxZoom };
  });

const phone = {
  width: 390,
  height: 844,
  map: { width: 8192, height: 8192, maxZoom: 5 },
  insets: { top: 150, right: 0, bottom: 100, left: 0 },
  zoomLimit: 5,
};
const underSheet = { ...phone, insets: { ...phone.insets, bottom: 500 } };
const onMap = (share, { map }) => ({ x: share.x * map.width, y: share.y * map.height });
const expectNear = (a, b) => expect(distance(a, b)).toBeLessThan(1e-4);

function expectClear(point, camera, stage) {
  const { x, y } = toScreen(point, camera, stage);
  const { left, top, right, bottom } = clearBox(stage);
  expect(Math.min(x - left, y - top, right - x, bottom - y)).toBeGreaterThan(-1e-4);
}

it('maps the screen back to the point that it shows', () => {
  fc.assert(
    fc.property(points(0, 8192), cameras, stages, (point, camera, stage) =>
      expectNear(toMap(toScreen(point, camera, stage), camera, stage), point),
    ),
  );
});

describe('clamping', () => {
  it('keeps the zoom in range, and the map either over the clear part or inside it', () => {
    fc.assert(
      fc.property(cameras, stages, (wild, stage) => {
        const camera = clampCamera(wild, stage);
        expect(camera.zoom).toBe(Math.min(Math.max(wild.zoom, 0), stage.zoomLimit));
        expectNear(clampCamera(camera, stage), camera);

        const first = toScreen({ x: 0, y: 0 }, camera, stage);
        const last = toScreen(onMap({ x: 1, y: 1 }, stage), camera, stage);
        const clear = clearBox(stage);
        expect((first.x - clear.left) * (clear.right - last.x)).toBeGreaterThan(-1e-4);
        expect((first.y - clear.top) * (clear.bottom - last.y)).toBeGreaterThan(-1e-4);
      }),
    );
  });

  it('centres a map that is smaller than the view', () => {
    expect(clampCamera({ x: 0, y: 0, zoom: 0 }, phone)).toEqual({ x: 4096, y: 4096, zoom: 0 });
  });

  it('lets a camera left out of bounds come back, without a jump, but go no further', () => {
    const stranded = clampCamera({ x: 4000, y: 9000, zoom: 5 }, underSheet);
    const step = (by) => clampStep(stranded, { ...stranded, y: stranded.y + by }, phone).y;
    expect([step(-10), step(10)]).toEqual([stranded.y - 10, stranded.y]);
  });
});

describe('moves', () => {
  it('fits any points into the clear part at zoom 4 or less, and the first where no zoom holds all', () => {
    fc.assert(
      fc.property(fc.array(points(0, 1), { minLength: 1 }), stages, (shares, stage) => {
        const wanted = shares.map((share) => onMap(share, stage));
        const camera = aim(
          { kind: 'fit', box: boxAround(wanted), first: wanted[0] },
          overview(stage),
          stage,
        );
        expect(camera.zoom).toBeLessThanOrEqual(4);
        expectClear(wanted[0], camera, stage);
        if (camera.zoom > 0) wanted.forEach((point) => expectClear(point, camera, stage));
      }),
    );
  });

  it('can bring any point clear of the controls, even at the edge of the map', () => {
    const shares = fc.oneof(points(0, 1), fc.constantFrom({ x: 0, y: 0 }, { x: 1, y: 1 }));
    const kinds = fc.constantFrom('reveal', 'centre');
    fc.assert(
      fc.property(kinds, shares, cameras, stages, (kind, share, from, stage) => {
        const point = onMap(share, stage);
        expectClear(point, aim({ kind, point }, clampCamera(from, stage), stage), stage);
      }),
    );
  });

  it.each([
    ['reveal', 3800, underSheet, 222],
    ['reveal', 4200, underSheet, 344],
    ['reveal', 4200, { ...phone, insets: { ...phone.insets, bottom: 720 } }, 124],
    ['centre', 4200, phone, 422],
    ['centre', 4200, underSheet, 247],
  ])('%s puts a point at y = %d where it should be', (kind, y, stage, screenY) => {
    const point = { x: 4000, y };
    const camera = aim({ kind, point }, { x: 4000, y: 4000, zoom: 5 }, stage);
    expect(toScreen(point, camera, stage)).toEqual({ x: 195, y: screenY });
  });
});

describe('motion', () => {
  const from = { x: 4096, y: 4096, zoom: 4 };

  it('keeps the point between two fingers under them, also at the closest zoom', () => {
    const hands = fc.tuple(points(0, 150), points(240, 390));
    fc.assert(
      fc.property(hands, hands, (before, after) => {
        const camera = followFingers({ ...from, zoom: 4.8 }, before, after, phone);
        const held = toMap(centreOf(before), { ...from, zoom: 4.8 }, phone);
        expectNear(toScreen(held, camera, phone), centreOf(after));
      }),
    );
  });

  it('holds the tapped spot still all through a zoom', () => {
    fc.assert(
      fc.property(points(0, 390), within(-1, 1), within(0, 1), (spot, levels, share) => {
        const path = flight(from, aim({ kind: 'zoom', levels, spot }, from, phone), phone);
        expectNear(toScreen(toMap(spot, from, phone), path.at(path.duration * share), phone), spot);
      }),
    );
  });

  it('pulls back in the middle of a long jump, and lands exactly', () => {
    const to = { x: 300, y: 8000, zoom: 4 };
    const { at, duration } = flight(from, to, phone);
    expect(at(duration / 2).zoom).toBeLessThan(3);
    expect([at(0), at(duration)]).toEqual([from, to]);
  });

  it('glides within bounds and always ends', () => {
    fc.assert(
      fc.property(cameras, points(-9000, 9000), stages, (start, velocity, stage) => {
        const { at, duration } = glide(clampCamera(start, stage), velocity, stage);
        expect(duration).toBeLessThan(2500);
        expectNear(at(duration), clampCamera(at(duration), stage));
      }),
    );
  });

  it('ends a glide as soon as it meets the bound', () => {
    const { at, duration } = glide({ x: 295, y: 4000, zoom: 5 }, { x: 3000, y: 0 }, phone);
    expect(duration).toBeLessThan(50);
    expect(at(duration).x).toBeCloseTo(195);
  });
});
