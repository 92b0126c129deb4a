// A wrong guess would move a player's found mark to another marker, with nothing to show for it.
// So where the lock fits today's markers in more than one way, the content team has to say which.
import sumBy from 'lodash/sumBy';

import { countOf } from '@/lib/format';

import { quote } from '../problems';
import type { Frame, Locked, Traits } from './lock';
import type { Pairing } from './pairing';
import { findersOf, gapBetween, longestNudge, placeOf, SAME_SPOT } from './places';

/** A pairing is believed when any other would take a move this many times as long. */
const CLEAR_MARGIN = 3;

/** The share of the longest nudge that is believed even among namesakes that stayed. */
const SLIGHT = 1 / 3;

type Doubt = [row: Traits, message: string];

const gapOf = (a: Traits, b: Traits) => gapBetween(placeOf(a), placeOf(b));

function describe(record: Locked) {
  const { x, y } = placeOf(record);
  return `${quote(record.id)} (last at ${Math.round(x)}, ${Math.round(y)})`;
}

/** More markers were lost while a namesake turned up elsewhere, than are where they were. */
function doubtTheMap({ pairs, groups, same }: Pairing): Doubt | undefined {
  const left = groups(same('name'));
  const strays = sumBy(left, ({ rows, records }) =>
    Math.min(rows.length, records.filter(({ gone }) => !gone).length),
  );
  const stayed = [...pairs].filter(([row, record]) => gapOf(row, record) <= SAME_SPOT).length;
  const first = left[0]?.rows[0];
  if (!first || strays <= stayed) return undefined;
  return [
    first,
    `Most markers are not where the lock has them, and ${countOf(strays, 'marker')} like this ` +
      'would get a new id. Publish a rescaled or cropped map before adding or removing markers, ' +
      'and removals before additions. If this one has only moved far, put its old id here.',
  ];
}

/** Rows that moved, and could as well have come from another namesake's place, or be new. */
function doubtTheMoves({ pairs, same }: Pairing, rows: Traits[], records: Locked[], frame: Frame) {
  const moved = [...pairs].filter(([row, record]) => gapOf(row, record) > SAME_SPOT);
  if (moved.length === 0) return [];
  const rowOf = new Map(Array.from(pairs, ([row, record]) => [record, row]));
  const [rowsNear, recordsNear] = [findersOf(rows), findersOf(records.filter(({ gone }) => !gone))];
  const traitsOf = same('within', 'details');

  return moved.flatMap(([row, record]): Doubt[] => {
    const reach = gapOf(row, record) * CLEAR_MARGIN;
    const slight = gapOf(row, record) <= longestNudge(frame) * SLIGHT;
    const isAsLikely = (one: Traits) =>
      traitsOf(row) !== traitsOf(record) || traitsOf(one) === traitsOf(row);
    const rival = recordsNear(row.name)(placeOf(row), reach)
      .filter(isAsLikely)
      .find((other) => {
        const owner = rowOf.get(other);
        if (!owner || owner === row) return !owner;
        return gapOf(owner, record) <= reach && !(slight && gapOf(owner, other) <= SAME_SPOT);
      });
    const isContested = rowsNear(row.name)(placeOf(record), reach).some(
      (one) => !pairs.has(one) && isAsLikely(one),
    );
    if (!rival && !isContested) return [];
    const message =
      `Cannot tell whether this is ${describe(record)}${rival ? `, ${describe(rival)}` : ''} ` +
      'or a new marker. Put the right id here, or an unused one for a new marker.';
    return [[row, message]];
  });
}

/** The markers whose ids would be guesses, each with what to do about it. */
export function doubtsIn(pairing: Pairing, rows: Traits[], records: Locked[], frame: Frame) {
  const overall = doubtTheMap(pairing);
  return overall ? [overall] : doubtTheMoves(pairing, rows, records, frame);
}
