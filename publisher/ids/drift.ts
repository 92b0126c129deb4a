// When the map is rescaled, cropped or recalibrated, every marker moves at once. This finds that
// common movement, so that each marker can be looked for where it has gone.
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';

import type { Point } from '@/lib/geometry';

import { along, IDENTITY, lineThrough, scaling, transform, type Transform } from '../map/transform';
import { CLEAR_MARGIN } from './byChange';
import { byExtent, byRank, searchCrops, searchScales } from './guesses';
import type { Frame } from './lock';
import { isEven, isOneToOne } from './pairing';
import { gapBetween, longestNudge, perAxis, roundingUnder } from './places';
import { fitOf, type Fit, type Kind, type Move } from './survey';

export interface Maps {
  before: Frame;
  now: Frame;
  /** Without a map, the size follows the markers and so says nothing of them. */
  hasMap: boolean;
}

/** What new reference points do to a map pixel. */
export function recalibration(before: Frame, now: Frame): Transform {
  if (isEqual(before.projection, now.projection)) return IDENTITY;
  return perAxis((axis) => {
    const [from, to] = [before.projection[axis], now.projection[axis]];
    return lineThrough([along(from, 0), along(to, 0)], [along(from, 1), along(to, 1)]);
  });
}

/** A marker with a replaced cell may be another one, so this many more of those are needed. */
const FOR_REPLACED = 4;

function standApart(moves: Move[], count: number, gap: number) {
  const apart: Point[] = [];
  const isApart = (place: Point) => apart.every((other) => gapBetween(place, other) > gap);
  return moves.some(({ to }) => isApart(to) && apart.push(to) >= count);
}

/** Whether most markers bear a movement out, and do so in at least this many different places. */
function isBorneOut({ by, moves, stayed, strays }: Fit, places: number) {
  const gap = 2 * roundingUnder(by);
  const sure = moves.filter(({ isSure }) => isSure);
  return (
    stayed > strays &&
    (standApart(sure, places, gap) || standApart(moves, places + FOR_REPLACED, gap))
  );
}

/** Whether another movement fits about as well, and takes the markers for other ones. */
function isRival(other: Fit, { by, moves, misfits }: Fit) {
  const disputed = other.moves.filter(
    ({ from, to }) => gapBetween(transform(by, from), to) > 2 * roundingUnder(by),
  );
  return other.misfits <= misfits * CLEAR_MARGIN && disputed.length * 2 > moves.length;
}

/** The plain movements: those that the source declares, and rescales from the top left. */
function cluesOf(kinds: Kind[], { before, now, hasMap }: Maps) {
  const isResized = hasMap && (now.width !== before.width || now.height !== before.height);
  const isSameMap = hasMap && !isResized;
  const resizing = isResized
    ? scaling(now.width / before.width, now.height / before.height)
    : IDENTITY;
  // The rows may have been converted to suit the new reference points.
  const undoing = recalibration(now, before);
  const [even, uneven] = isSameMap ? [] : byExtent(kinds);
  return {
    kinds,
    hasMap,
    isSameMap,
    expected: undoing === IDENTITY ? resizing : IDENTITY,
    declared: uniq([resizing, IDENTITY, undoing]),
    even,
    uneven,
    nudge: longestNudge(now),
    fit: memoize((by: Transform) => fitOf(by, kinds)),
  };
}

type Clues = ReturnType<typeof cluesOf>;

/** A plain movement that accounts for every marker, or the expected one if it does for most. */
function plainDrift({ kinds, isSameMap, expected, declared, even, uneven, nudge, fit }: Clues) {
  const carriesAll = (by: Transform) => fit(by).misfits === 0;
  const whole = [expected, ...declared].find(carriesAll);
  if (whole) return whole;
  if (even && carriesAll(even) && isBorneOut(fit(even), 1)) return even;
  if (uneven && carriesAll(uneven) && isBorneOut(fit(uneven), 2)) return uneven;
  if (isBorneOut(fit(expected), 2)) return expected;
  // Among a few markers, nudges can fit some crop by chance.
  const { stayed, strays } = fit(expected);
  const manyStayed = isSameMap && stayed * CLEAR_MARGIN > strays;
  return manyStayed && fitOf(expected, kinds, nudge).misfits === 0 ? expected : undefined;
}

/** The best that a search finds, unless it has a rival. */
function searchedDrift({ kinds, hasMap, declared, even, fit }: Clues) {
  const plain = [...declared, ...(hasMap ? [] : compact([even, ...searchScales(kinds)]))].map(fit);
  const crops = searchCrops(kinds).map(fit);
  // Any two markers fit some crop, so a crop needs more of them, and is no plain movement's rival.
  const proven = [
    ...plain.filter((one) => isBorneOut(one, 2)),
    ...crops.filter((one) => isBorneOut(one, one.misfits === 0 ? 3 : 4)),
  ];
  const best = minBy(proven, 'misfits');
  if (!best) return undefined;
  const others = plain.includes(best) ? plain : [...plain, ...proven];
  return others.some((other) => isRival(other, best)) ? undefined : best.by;
}

/** Where most markers were nudged as well, those that are one of a kind still show the movement. */
function driftOfLandmarks({ kinds, expected, nudge }: Clues) {
  const landmarks = kinds.filter(isOneToOne);
  return [expected, byRank(landmarks)].find((by) => isBorneOut(fitOf(by, landmarks, nudge / 5), 4));
}

/** A plain movement that leaves little but nudges. */
function roughDrift({ kinds, hasMap, isSameMap, expected, even, nudge, fit }: Clues) {
  const { stayed } = fit(expected);
  const { strays, misfits } = fitOf(expected, kinds, nudge);
  const noneCameOrWent = kinds.every(isEven);
  if (noneCameOrWent && misfits === 0) return expected;
  const mayBeRescaled = noneCameOrWent && !hasMap && even && fit(even).stayed >= stayed;
  if (mayBeRescaled && fitOf(even, kinds, nudge / 2).misfits === 0) return even;
  return (isSameMap || stayed > 0) && strays <= stayed ? expected : undefined;
}

/** How markers moved beyond what new reference points account for. Nothing, if it is in doubt. */
export function findDrift(kinds: Kind[], maps: Maps): Transform | undefined {
  const clues = cluesOf(kinds, maps);
  return plainDrift(clues) ?? searchedDrift(clues) ?? driftOfLandmarks(clues) ?? roughDrift(clues);
}
