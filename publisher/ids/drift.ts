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

/** Any two markers fit some crop, so one needs more of them, and is no rival of a plain movement. */
function unrivalled(plain: Fit[], crops: Fit[]) {
  const proven = [
    ...plain.filter((fit) => isBorneOut(fit, 2)),
    ...crops.filter((fit) => isBorneOut(fit, fit.misfits === 0 ? 3 : 4)),
  ];
  const best = minBy(proven, 'misfits');
  if (!best) return undefined;
  const others = plain.includes(best) ? plain : [...plain, ...proven];
  return others.some((other) => isRival(other, best)) ? undefined : best;
}

/** How markers moved beyond what new reference points account for. Nothing, if it is in doubt. */
export function findDrift(kinds: Kind[], { before, now, hasMap }: Maps): Transform | undefined {
  const isResized = hasMap && (now.width !== before.width || now.height !== before.height);
  const isSameMap = hasMap && !isResized;
  const resizing = isResized
    ? scaling(now.width / before.width, now.height / before.height)
    : IDENTITY;
  // The rows may have been converted to suit the new reference points.
  const undoing = recalibration(now, before);
  const fit = memoize((by: Transform) => fitOf(by, kinds));
  const expected = fit(undoing === IDENTITY ? resizing : IDENTITY);
  if (expected.misfits === 0) return expected.by;

  // A plain movement that accounts for every marker, or the expected one if it does for most.
  const declared = uniq([resizing, IDENTITY, undoing]).map(fit);
  const [even, uneven] = isSameMap ? [] : byExtent(kinds);
  const carriesAll = (by: Transform | undefined, places: number) =>
    by && fit(by).misfits === 0 && isBorneOut(fit(by), places) ? by : undefined;
  const plain =
    declared.find(({ misfits }) => misfits === 0)?.by ??
    carriesAll(even, 1) ??
    carriesAll(uneven, 2);
  if (plain) return plain;
  if (isBorneOut(expected, 2)) return expected.by;

  // The best that a search finds.
  const found = unrivalled(
    [...declared, ...(hasMap ? [] : compact([even, ...searchScales(kinds)])).map(fit)],
    searchCrops(kinds).map(fit),
  );
  if (found) return found.by;

  // Most markers were nudged as well. Those that are known anywhere still show the movement.
  const nudge = longestNudge(now);
  const landmarks = kinds.filter(isOneToOne);
  const shown = [expected.by, byRank(landmarks)].find((by) =>
    isBorneOut(fitOf(by, landmarks, nudge / 5), 4),
  );
  if (shown) return shown;

  // Failing those, a plain movement will do if it leaves little but nudges.
  const { strays, misfits } = fitOf(expected.by, kinds, nudge);
  const noneCameOrWent = kinds.every(isEven);
  if (noneCameOrWent && misfits === 0) return expected.by;
  const mayBeRescaled = noneCameOrWent && !hasMap && even && fit(even).stayed >= expected.stayed;
  if (mayBeRescaled && fitOf(even, kinds, nudge / 2).misfits === 0) return even;
  return (isSameMap || expected.stayed > 0) && strays <= expected.stayed ? expected.by : undefined;
}
