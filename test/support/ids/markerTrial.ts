// Judges the ids that markers got against the truth, with none of the publisher's own reasoning.
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import { editionOf } from './edition';
import { frameOf, MARKER_EDITS, randomWorld, shown } from './markerEdits';

/** Rounding before and after a fourfold rescale. */
const ROUNDING = 4;

const gap = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);
const agree = (a, b, ...cells) => cells.every((cell) => a[cell] === b[cell]);
const isAlike = (a, b) => agree(a, b, 'name', 'category', 'description', 'region');
const isAnother = (a, b) =>
  ['description', 'region'].some((cell) => a[cell] && b[cell] && !agree(a, b, cell));
const standsAt = (world, one, was) =>
  [shown(world, was), was.written].some((place) => gap(shown(world, one), place) < 0.1);
const isUnedited = (one) => one.was && isAlike(one, one.was) && gap(one, one.was) === 0;

function nudgeIn(world) {
  const { width, height } = frameOf(world);
  return Math.max(100, width * 0.03, height * 0.03);
}

/** Whether the docs promise that a marker which `was` so keeps its id when it is as `now`. */
function isPromised(world, was, now, { hasReturned, slack }) {
  const all = [...world.markers, ...world.removed];
  const isLone =
    world.markers.filter(({ name }) => name === now.name).length === 1 &&
    all.filter((one) => one.was?.name === now.name).length === 1;
  const stands = gap(was, now) <= Math.max(slack, 0.75);
  if (was.name !== now.name) {
    return stands && !hasReturned && agree(was, now, 'category', 'description');
  }
  return isLone || stands || (!hasReturned && gap(was, now) <= nudgeIn(world) + slack);
}

/** Whether one scaling and shift of each axis carries all the old places to the new. */
const isOneMovement = (moves) =>
  ['x', 'y'].every((axis) => {
    const [a, b] = [minBy, maxBy].map((by) => by(moves, ({ was }) => was[axis]));
    const scale = (b.now[axis] - a.now[axis]) / (b.was[axis] - a.was[axis] || 1);
    const expected = ({ was }) => a.now[axis] + (was[axis] - a.was[axis]) * scale;
    return moves.every((move) => Math.abs(expected(move) - move.now[axis]) <= ROUNDING);
  });

/** The promised edit, if any, that gives these very files and in which `old` became `row`. */
function sameFilesAs(world, row, old, { owners, before }) {
  const moves = world.markers.flatMap((now) => {
    const was = owners.get(now)?.was;
    return was ? { was, now } : [];
  });
  const [noneCame, noneWent] = [world.markers, before].map(({ length }) => length === moves.length);
  const hasReturned = !before.includes(old);

  const isAsWas = (one, { was }) => isAlike(one, was) && standsAt(world, one, was);
  if (isAsWas(row, old)) return 'unchanged';
  if (moves.every(({ was, now }) => isAlike(was, now))) {
    const stood = moves.every(({ was, now }) => gap(was.written, shown(world, now)) === 0);
    if (stood && (noneCame || noneWent)) return 'only added or only removed';
    const isNudged = ({ was, now }) => gap(was.written, now) <= nudgeIn(world);
    if (noneCame && noneWent && !isUnedited(row) && moves.every(isNudged)) return 'only nudged';
    if (noneCame && noneWent && isOneMovement(moves) && gap(row, old.was) > ROUNDING) {
      return 'only the map moved';
    }
  }
  // Rounding alone is no excuse for trading ids.
  const isNear = (one) => one && gap(one, row) < nudgeIn(world);
  const hasStayed = (one) => isUnedited(one) && before.includes(one) && world.markers.includes(one);
  const neighbours = [...world.markers, ...before].filter((one) => isNear(one) || isNear(one.was));
  if (neighbours.every(hasStayed)) return undefined;
  if (!isPromised(world, old.was, row, { hasReturned, slack: ROUNDING })) return undefined;
  if (gap(row, old.was) <= ROUNDING) return 'edited in place';
  if (isPromised(world, old.was, row, { hasReturned: true, slack: 0 })) return 'lone move';

  // Where either of the two was truly nudged, only a far shorter nudge is an excuse.
  const hasTakenOver = owners.get(old) && isAsWas(old, owners.get(old));
  const isContested =
    !hasTakenOver &&
    [row, old].some(
      (one) =>
        before.includes(one) &&
        world.markers.includes(one) &&
        isAlike(one, one.was) &&
        gap(one, one.was) < Math.min(2 * gap(row, old.was), nudgeIn(world) - ROUNDING),
    );
  return !isContested && !isAnother(row, old.was) && 'nudge';
}

/** Markers at the world's corners that have hardly moved on it. */
function farApart(markers, before) {
  const known = markers.filter((marker) => before.includes(marker));
  const stood = known.filter((marker) => gap(marker, marker.was) < 20);
  return [-1, 1].flatMap((dx) =>
    [-1, 1].flatMap((dy) => maxBy(stood[2] ? stood : known, ({ x, y }) => x * dx + y * dy) ?? []),
  );
}

export const MARKER_TRIAL = {
  table: 'markers',
  edits: MARKER_EDITS,
  mixes: {
    'mix: reorder, nudge, rescale': ['reorder', 'nudge', 'rescale'],
    'mix: those, add, remove': ['reorder', 'nudge', 'rescale', 'add', 'remove'],
    'mix: any': Object.keys(MARKER_EDITS),
  },
  createWorld: randomWorld,
  rowsOf: ({ markers }) => markers,
  sameFilesAs,
  needsNoMention: (world, row, { was }) =>
    agree(row, was, 'name', 'category') && !isAnother(row, was) && standsAt(world, row, was),
  snapshot: (world, { was, key, id, ...marker }) => ({ ...marker, written: shown(world, marker) }),
  farApart,

  publish(world, lock, typed) {
    const markers = world.markers.map((marker) => {
      const { name, category, description, region, x, y } = shown(world, marker);
      return { id: typed.get(marker), name, category, description, region, x, y };
    });
    return editionOf({ markers }, lock, frameOf(world), world.hasMap);
  },
};
