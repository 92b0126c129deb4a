// Random worlds of markers, and edits to them. A marker's `key` is the truth, which no source shows.
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import type { Random } from '@/dev/world/maths/random';
import { parchment } from '@/publisher/map/parchment';
import { along, IDENTITY } from '@/publisher/map/transform';

const whole = (random: Random, low: number, high: number) =>
  Math.floor(random.between(low, high + 1));

const perAxis = (valueOf) => ({ x: valueOf('x'), y: valueOf('y') });

/** Each gives the place of a world's nth marker, so that added ones carry its pattern on. */
const LAYOUTS = {
  scatter: ({ anywhere }) => anywhere,
  clumps({ random, anywhere }) {
    const centres = times(whole(random, 1, 4), anywhere);
    const reach = random.pick([15, 60, 200, 500]);
    return () => {
      const centre = random.pick(centres);
      return perAxis((axis) => Math.abs(centre[axis] + random.spread(reach)));
    };
  },
  row({ random, start, gapFor, count }) {
    const [x, y] = random.pick([
      [1, 0],
      [0, 1],
      [1, 1],
    ]);
    const gap = gapFor(count);
    return (n) => perAxis((axis) => start[axis] + n * gap * { x, y }[axis]);
  },
  grid({ start, gapFor, count }) {
    const columns = Math.ceil(Math.sqrt(count));
    const gap = gapFor(columns);
    return (n) => ({
      x: start.x + (n % columns) * gap,
      y: start.y + Math.floor(n / columns) * gap,
    });
  },
  stacks({ random, anywhere, count }) {
    const spots = times(Math.ceil(count / 2), anywhere);
    return () => random.pick(spots);
  },
};

export function randomWorld(random: Random) {
  const most = random.chance(0.7) ? 8 : random.pick([20, 20, 40, 40, 80, 300]);
  const count = whole(random, random.chance(0.1) ? 1 : 2, most);
  const side = random.pick([2048, 4096, 8192]);
  const anywhere = () => perAxis(() => random.between(0, side));
  const start = random.chance(0.5)
    ? perAxis(() => random.pick([0, 100, 500]))
    : perAxis(() => random.between(0, side / 4));
  const gapFor = (steps) => Math.min(random.pick([20, 50, 100, 250, 500]), (side / 2 / steps) | 0);
  const layout = random.pick(Object.keys(LAYOUTS));
  const placeOf = LAYOUTS[layout]({ random, anywhere, start, gapFor, count });
  const [names, categories, descriptions, regions] = [
    random.pick([1, 1, 1, 2, 5, 1000]),
    random.pick([1, 1, 1, 2]),
    random.pick([0, 0, 0, 2, 1000]),
    random.pick([0, 0, 0, 0, 3]),
  ];
  const create = (key) => ({
    key,
    name: `Chest ${whole(random, 1, names)}`,
    category: `c${whole(random, 1, categories)}`,
    description: descriptions ? `Note ${whole(random, 1, descriptions)}` : '',
    region: regions ? `Region ${whole(random, 1, regions)}` : '',
    ...placeOf(key),
  });
  return worldOf(times(count, create), { x: side, y: side }, random, create);
}

export const worldOf = (markers, size, random: Random, create) => ({
  markers,
  removed: [],
  size,
  create,
  made: markers.length,
  projection: IDENTITY,
  hasMap: random.chance(0.6),
  /** Places are written in whole pixels until reference points make them hundredths. */
  precision: 1,
  /** Whether a rescale starts from the true places, and not from those that were written. */
  isExported: random.chance(0.3),
});

export const shown = ({ precision }, marker) => ({
  ...marker,
  ...perAxis((axis) => Math.round(marker[axis] * precision) / precision || 0),
});

export function frameOf({ hasMap, size, markers, projection }) {
  const { width, height } = hasMap
    ? { width: size.x, height: size.y }
    : parchment(markers, {}).extent;
  return { width, height, projection };
}

function some({ markers }, random: Random, among = markers) {
  const count = random.chance(0.6) ? 1 : Math.ceil(among.length * random.pick([0.1, 0.25, 0.4]));
  return sortBy(among, random.next).slice(0, count);
}

function nudge(marker, length, random: Random) {
  const angle = random.chance(0.4) ? (whole(random, 0, 3) * Math.PI) / 2 : random.spread(Math.PI);
  marker.x += Math.round(Math.cos(angle) * length);
  marker.y += Math.round(Math.sin(angle) * length);
}

/** Moves everything, with the place where each marker was last published. */
function moveMap(world, by, size, precision = world.precision) {
  const isRounded = precision !== world.precision || !world.isExported;
  for (const marker of [...world.markers, ...world.removed]) {
    for (const one of marker.was ? [marker, marker.was] : [marker]) {
      const from = isRounded ? shown(world, one) : one;
      Object.assign(
        one,
        perAxis((axis) => along(by[axis], from[axis])),
      );
    }
  }
  const { create } = world;
  world.create = (key) => {
    const marker = create(key);
    return { ...marker, ...perAxis((axis) => along(by[axis], marker[axis])) };
  };
  Object.assign(world, { size: perAxis((axis) => Math.round(size[axis])), precision });
}

function scaleOf({ size }, random: Random) {
  const fits = (scale) =>
    [size.x, size.y].every((side) => side * scale < 2e4 && side * scale > 500);
  return random.pick([0.25, 0.5, 0.75, 0.9, 1.02, 1.1, 1.5, 2, 3, 4].filter(fits)) ?? 1;
}

function rescale(world, scales) {
  const size = perAxis((axis) => world.size[axis] * scales[axis]);
  const by = perAxis((axis) => ({ scale: scales[axis], offset: 0 }));
  moveMap(world, by, size);
}

function remove(world, markers) {
  world.markers = world.markers.filter((marker) => !markers.includes(marker));
  world.removed.push(...markers.filter(({ was }) => was));
}

/** In the order in which they are made, where an edition has several. */
export const MARKER_EDITS = {
  rescale(world, random) {
    const scale = scaleOf(world, random);
    rescale(world, { x: scale, y: scale });
  },
  'rescale unevenly'(world, random) {
    rescale(world, { x: scaleOf(world, random), y: scaleOf(world, random) });
  },
  crop(world, random) {
    const cut = (axis) => Math.min(random.pick([-512, 0, 37, 100, 500]), world.size[axis] >> 2);
    const by = perAxis((axis) => ({ scale: 1, offset: -cut(axis) }));
    const size = perAxis((axis) => world.size[axis] + by[axis].offset - cut(axis));
    moveMap(world, by, size);
    const isOff = ({ x, y }) => x < 0 || y < 0 || x > size.x || y > size.y;
    remove(world, world.markers.filter(isOff));
  },
  'new reference points'(world, random) {
    const by = perAxis((axis) => {
      const scale = random.pick([1, 1.01, 0.8, 0.5, -1]);
      return { scale, offset: scale < 0 ? world.size[axis] : random.pick([0, 12.5, 100, 300]) };
    });
    moveMap(world, by, world.size, 100);
    world.projection = perAxis((axis) => ({
      scale: world.projection[axis].scale * by[axis].scale,
      offset: along(by[axis], world.projection[axis].offset),
    }));
  },
  nudge(world, random) {
    for (const marker of some(world, random)) nudge(marker, whole(random, 1, 30), random);
  },
  'long nudge'(world, random) {
    const longest = world.hasMap ? Math.max(100, world.size.x * 0.03) : 100;
    for (const marker of some(world, random)) nudge(marker, whole(random, 30, longest - 6), random);
  },
  'nudge all'(world, random) {
    const longest = random.pick([2, 5, 15]);
    for (const marker of world.markers) nudge(marker, whole(random, 1, longest), random);
  },
  'far move'(world, random) {
    for (const marker of some(world, random)) {
      Object.assign(
        marker,
        perAxis((axis) => random.between(0, world.size[axis])),
      );
    }
  },
  rename(world, random) {
    for (const marker of some(world, random)) {
      marker.name = random.chance(0.2) ? random.pick(world.markers).name : `Box ${random.next()}`;
    }
  },
  're-describe'(world, random) {
    for (const marker of some(world, random)) {
      if (random.chance(0.8)) marker.description = `Note ${whole(random, 1, 5)}`;
      else marker.category = `c${whole(random, 1, 3)}`;
    }
  },
  'bring back'(world, random) {
    const back = some(world, random, world.removed);
    world.removed = world.removed.filter((marker) => !back.includes(marker));
    world.markers.push(...back);
  },
  remove: (world, random) => remove(world, some(world, random)),
  'replace beside'(world, random) {
    const [old] = some(world, random);
    if (!old) return;
    const added = { ...world.create(world.made++), name: old.name, x: old.x, y: old.y };
    nudge(added, whole(random, 5, 300), random);
    remove(world, [old]);
    world.markers.push(added);
  },
  add(world, random) {
    times(some(world, random).length || 1, () => world.markers.push(world.create(world.made++)));
  },
  reorder(world, random) {
    world.markers = sortBy(world.markers, random.next);
  },
};
