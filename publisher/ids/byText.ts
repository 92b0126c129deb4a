import sortBy from 'lodash/sortBy';

import { groupBy } from '@/lib/collections';

import { doubtByChange, pairByChange } from './byChange';
import type { Locked, Traits } from './lock';
import {
  exactly,
  isEven,
  isLive,
  liveOrGone,
  split,
  type Group,
  type KeyOf,
  type Pairing,
} from './pairing';
import { isSimilar, isSlip } from './slips';

const hasStep = ({ gone, step }: Locked) => !gone && step !== undefined;

/** For each step, the id of the last one before it in its quest that is already paired. */
function precedents({ pairs }: Pairing, { rows, records }: Group) {
  const known = new Map<Traits, Locked>(pairs);
  for (const record of pairs.values()) known.set(record, record);
  const after = new Map<Traits, string | undefined>();
  for (const steps of [rows, records.filter(isLive)]) {
    for (const quest of groupBy(sortBy(steps, 'step'), ({ within }) => within).values()) {
      let last: string | undefined;
      for (const step of quest) {
        after.set(step, last);
        last = known.get(step)?.id ?? last;
      }
    }
  }
  return after;
}

/**
 * An objective is known by its text within its quest, even once a slip in that is mended. One that
 * recurs is known by its markers and details, and failing those by the step that it follows.
 */
export function pairByText(pairing: Pairing, all: Group) {
  const { same, aloneBy, free, inOrder } = pairing;
  const [worded, alike] = [same('name', 'within'), same('name', 'within', 'rest')];

  function inSteps(keyOf: KeyOf) {
    for (const { rows, records } of split(free(hasStep), keyOf).filter(isEven)) {
      inOrder({ rows: sortBy(rows, 'step'), records: sortBy(records, 'step') });
    }
  }

  pairByChange(pairing, [{ keyOf: worded, only: aloneBy(worded) }]);
  // Version 1.0 locked no steps, so there a text that recurs is known only if none of its rows changed.
  const stepless = free(({ gone, step }) => !gone && step === undefined);
  for (const repeats of split(stepless, worded).filter(isEven)) {
    const unchanged = split(repeats, exactly).filter(isEven);
    if (unchanged.flatMap(({ rows }) => rows).length < repeats.rows.length) continue;
    unchanged.forEach(inOrder);
  }

  const after = precedents(pairing, all);
  inSteps((one) => `${alike(one)}\n${after.get(one)}`);
  inSteps(alike);
  inSteps((one) => `${worded(one)}\n${after.get(one)}`);

  pairByChange(pairing, [
    { keyOf: worded, only: aloneBy(worded, liveOrGone) },
    { keyOf: alike, only: aloneBy(alike, liveOrGone), fits: ({ rest }) => rest },
    {
      keyOf: same('within'),
      fits: (row, record) =>
        worded(row) !== worded(record) &&
        (row.rest === record.rest || record.step === undefined) &&
        isSlip(row.name, record.name),
    },
  ]);
  doubtByChange(
    pairing,
    [
      { keyOf: worded, only: liveOrGone },
      { keyOf: same('within'), fits: (row, record) => isSimilar(row.name, record.name) },
    ],
    'changes',
  );
}
