import difference from 'lodash/difference';

import { doubtByChange, pairByChange, type Change } from './byChange';
import type { Traits } from './lock';
import { exactly, isLive, liveOrGone, split, type KeyOf, type Pairing } from './pairing';

/** A record has no parts if it had no namesake, or its lock is older than they are. */
function isOneCellApart(row: Traits, record: Traits) {
  if (!row.parts || !record.parts) {
    return row.within === record.within || (row.details && row.details === record.details);
  }
  const [now, before] = [row.parts.split(' '), record.parts.split(' ')];
  return difference(now, before).length <= 1 && difference(before, now).length <= 1;
}

/**
 * A row is known by its name, and among namesakes by all its cells but one, or by a category or
 * description of its own. Renamed, it is known by a description that no other row has.
 */
export function pairByName(pairing: Pairing, { canBeRenamed }: { canBeRenamed: boolean }) {
  const { same, aloneBy, free, inOrder } = pairing;
  const named = same('name');
  const alone = (keyOf: KeyOf, among = isLive): Change => ({ keyOf, only: aloneBy(keyOf, among) });
  const described = (keyOf: KeyOf): Change => ({ ...alone(keyOf), fits: (row) => row.details });

  split(free(), exactly).forEach(inOrder);
  pairByChange(pairing, [
    { keyOf: exactly, only: liveOrGone },
    { keyOf: named, fits: (row, record) => record.parts && isOneCellApart(row, record) },
    described(same('name', 'within', 'details')),
  ]);
  pairByChange(pairing, [
    alone(named),
    alone(named, liveOrGone),
    alone(same('name', 'within')),
    described(same('name', 'details')),
    { keyOf: named, fits: isOneCellApart },
    ...(canBeRenamed ? [described(same('within', 'details'))] : []),
  ]);
  doubtByChange(
    pairing,
    [{ keyOf: named }, { keyOf: same('name', 'within', 'details'), only: liveOrGone }],
    'changes',
  );
}
