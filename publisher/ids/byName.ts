import { doubtByChange, nothingReplaced, pairByChange, type Change } from './byChange';
import type { Locked, Traits } from './lock';
import { exactly, liveOrGone, split, type KeyOf, type Pairing } from './pairing';

/** A row's cells whole, and less each in turn. Rows that are one cell apart share one of these. */
function allCellsButOne({ parts }: Traits) {
  const cells = parts?.split(' ') ?? [];
  const lessOne = cells.map((cell) => cells.filter((other) => other !== cell).join(' '));
  return parts ? [parts, ...lessOne] : [];
}

/** It had no namesake, or was locked by version 1.0. */
const hasNoParts = ({ gone, parts }: Locked) => !gone && !parts;

const isDescribed = ({ details }: Traits) => details;

/**
 * A row is known by its name, and among namesakes by all its cells but one, or by a category or
 * description of its own. Renamed, it is known by a description that no other row has.
 */
export function pairByName(pairing: Pairing, { canBeRenamed }: { canBeRenamed: boolean }) {
  const { same, aloneBy, free, inOrder } = pairing;
  const [named, alike] = [same('name'), same('name', 'within', 'details')];
  const alone = (keyOf: KeyOf, fits?: Change['fits']): Change => ({
    keyOf,
    fits,
    only: aloneBy(keyOf),
  });
  const everAlone: Change = { keyOf: named, only: aloneBy(named, liveOrGone) };

  const slight: Change[] = [
    { keyOf: exactly, only: liveOrGone },
    { keyOf: (one) => allCellsButOne(one).map((cells) => `${named(one)}\n${cells}`) },
    alone(alike, isDescribed),
  ];
  const greater: Change[] = [
    alone(named),
    { ...everAlone, fits: nothingReplaced },
    alone(same('name', 'within')),
    alone(same('name', 'details'), isDescribed),
    { keyOf: same('name', 'within'), only: hasNoParts },
    ...(canBeRenamed ? [alone(same('within', 'details'), isDescribed)] : []),
  ];
  const tooGreat: Change[] = [{ keyOf: named }, everAlone, { keyOf: alike, only: liveOrGone }];

  split(free(), exactly).forEach(inOrder);
  pairByChange(pairing, slight);
  pairByChange(pairing, greater);
  doubtByChange(pairing, tooGreat, 'changes');
}
