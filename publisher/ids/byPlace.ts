import { IDENTITY, transform, type Transform } from '../map/transform';
import { doubtByChange, isRedescribed, pairByChange, type Change } from './byChange';
import { findDrift, recalibration, type Maps } from './drift';
import type { Locked } from './lock';
import { createPairing, isLive, liveOrGone, type Group, type Pairing } from './pairing';
import { longestNudge, placeOf, roundingUnder } from './places';
import { surveyOf } from './survey';
import { pairUnmoved } from './unmoved';

/** New reference points leave a marker this close to where they should take it. */
const EXACT = 0.1;

const isGone = ({ gone }: Locked) => gone;

/** A marker that never had a namesake is known wherever it is. */
function loneMove({ same, aloneBy }: Pairing): Change {
  const isAlone = aloneBy(same('name'), liveOrGone);
  return { keyOf: same('name'), only: (record) => isLive(record) && isAlone(record) };
}

function pairOnSameMap(pairing: Pairing, drift: Transform, nudge: number) {
  const { same, aloneBy } = pairing;
  const rounding = roundingUnder(drift);
  const blur = drift === IDENTITY ? EXACT : rounding;
  const [named, alike] = [same('name'), same('name', 'within', 'details')];

  pairUnmoved(pairing, rounding);
  // One thing has happened: a nudge, a return, or a new category, description or name.
  pairByChange(
    pairing,
    [
      { keyOf: alike, reach: nudge },
      { keyOf: alike, reach: blur, only: isGone },
      { keyOf: same('name', 'details'), reach: blur },
      { keyOf: same('name', 'within'), reach: blur },
      { keyOf: same('within', 'details'), reach: blur },
      loneMove(pairing),
    ],
    blur,
  );
  // Several have, and the name has stayed.
  pairByChange(
    pairing,
    [
      { keyOf: named, reach: rounding },
      { keyOf: alike, reach: rounding, only: isGone },
      { keyOf: named, reach: nudge, fits: (row, record) => !isRedescribed(row, record) },
    ],
    rounding,
  );
  doubtByChange(
    pairing,
    [
      { keyOf: same('within'), reach: rounding },
      { keyOf: named, reach: nudge },
      { keyOf: named, only: aloneBy(named) },
      ...[named, same('name', 'within'), alike].map((keyOf) => ({
        keyOf,
        only: aloneBy(keyOf, liveOrGone),
      })),
      // A removed marker's place has been carried through every rescale since, and is less exact.
      { keyOf: named, reach: nudge / 10, only: isGone },
    ],
    'changes',
  );
}

const moved = ({ rows, records }: Group, by: Transform): Group => ({
  rows,
  records:
    by === IDENTITY ? records : records.map((one) => ({ ...one, at: transform(by, placeOf(one)) })),
});

/** A marker is known by its name and its place. The records come back in today's map pixels. */
export function pairByPlace(stored: Group, typed: Group[], maps: Maps) {
  const recalibrated = recalibration(maps.before, maps.now);
  const live = ({ rows, records }: Group) =>
    moved({ rows, records: records.filter(isLive) }, recalibrated);
  const drift = findDrift(surveyOf(live(stored), typed.map(live)), maps);

  const open = moved(moved(stored, recalibrated), drift ?? IDENTITY);
  const pairing = createPairing(open, typed);
  if (drift) pairOnSameMap(pairing, drift, longestNudge(maps.now));
  else {
    pairByChange(pairing, [loneMove(pairing)]);
    doubtByChange(
      pairing,
      [
        { keyOf: pairing.same('name'), only: liveOrGone },
        { keyOf: pairing.same('within', 'details') },
      ],
      'map',
    );
  }
  return { pairing, records: open.records };
}
