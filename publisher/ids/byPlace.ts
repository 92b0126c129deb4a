import { IDENTITY, transform, type Transform } from '../map/transform';
import { doubtByChange, isReplaced, nothingReplaced, pairByChange, type Change } from './byChange';
import { findDrift, recalibration, type Maps } from './drift';
import type { Locked } from './lock';
import { createPairing, isLive, liveOrGone, type Group, type KeyOf, type Pairing } from './pairing';
import { blurUnder, longestNudge, placeOf, roundingUnder } from './places';
import { surveyOf } from './survey';
import { pairUnmoved } from './unmoved';

const isGone = ({ gone }: Locked) => gone;

/** A marker that never had a namesake is known wherever it is. */
function loneMove({ same, aloneBy }: Pairing): Change {
  const isAlone = aloneBy(same('name'), liveOrGone);
  return { keyOf: same('name'), only: (record) => isLive(record) && isAlone(record) };
}

function pairOnSameMap(pairing: Pairing, drift: Transform, nudge: number) {
  const { same, aloneBy } = pairing;
  const rounding = roundingUnder(drift);
  const blur = blurUnder(drift);
  const [named, alike] = [same('name'), same('name', 'within', 'details')];
  const renamed = same('within', 'details');
  const inPlace = (keyOf: KeyOf): Change => ({
    keyOf,
    reach: blur,
    fits: (row, record) => !isReplaced(row.rest, record.rest),
  });
  const everAlone = (keyOf: KeyOf): Change => ({ keyOf, only: aloneBy(keyOf, liveOrGone) });

  // One thing has happened: a move, a return, or a new category, description or name.
  const slight: Change[] = [
    { keyOf: same('name', 'within', 'details', 'rest'), reach: nudge },
    loneMove(pairing),
    { keyOf: alike, reach: blur, only: isGone },
    ...[same('name', 'details'), same('name', 'within'), renamed].map(inPlace),
  ];
  const severalInPlace: Change[] = [
    { keyOf: named, reach: rounding },
    { keyOf: renamed, reach: rounding },
    { keyOf: alike, reach: rounding, only: isGone },
  ];
  const nudgedAndEdited: Change = { keyOf: named, reach: nudge, fits: nothingReplaced };
  const tooGreat: Change[] = [
    { keyOf: named, reach: nudge },
    { keyOf: same('within'), reach: rounding },
    { keyOf: named, only: aloneBy(named) },
    ...[named, same('name', 'within'), alike].map(everAlone),
    // A removed marker's place has been carried through every rescale since, and is less exact.
    { keyOf: named, reach: nudge / 10, only: isGone },
  ];

  pairUnmoved(pairing, blur);
  pairByChange(pairing, slight, blur);
  pairByChange(pairing, severalInPlace, rounding);
  pairByChange(pairing, [nudgedAndEdited], rounding);
  doubtByChange(pairing, tooGreat, 'changes');
}

/** Where nothing shows how the map moved, places mean nothing. */
function pairWithoutPlaces(pairing: Pairing) {
  const { same } = pairing;
  const changes = [{ keyOf: same('name'), only: liveOrGone }, { keyOf: same('within', 'details') }];
  pairByChange(pairing, [loneMove(pairing)]);
  doubtByChange(pairing, changes, 'map');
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
  else pairWithoutPlaces(pairing);
  return { pairing, records: open.records, drift: drift ?? IDENTITY };
}
