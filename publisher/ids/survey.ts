// The markers that can show how the map moved, and how well a movement fits them.
import sumBy from 'lodash/sumBy';

import { transform, type Transform } from '../map/transform';
import { nothingReplaced } from './byChange';
import type { Traits } from './lock';
import { finderOf } from './nearest';
import { isEven, split, type Group } from './pairing';
import { placeOf, roundingUnder } from './places';

/** Markers that only their places tell apart. */
export interface Kind extends Group {
  rowsNear: ReturnType<typeof finderOf<Traits>>;
}

const looksOf = ({ within, details, rest }: Traits) => `${within} ${details} ${rest}`;

/** Namesakes are told apart by their other cells, where as many have those as before. */
function kindsOf(namesakes: Group) {
  const intact = split(namesakes, looksOf).filter(isEven);
  if (isEven(namesakes) && intact[0]?.rows.length === namesakes.rows.length) return intact;
  const looks = new Set(intact.flatMap(({ rows }) => rows.slice(0, 1).map(looksOf)));
  return split(namesakes, (one) => (looks.has(looksOf(one)) ? looksOf(one) : ''));
}

/** Each marker with a `typed` id is a kind of its own. */
export function surveyOf(markers: Group, typed: Group[]): Kind[] {
  const kinds = split(markers, ({ name }) => name).flatMap(kindsOf);
  return [...typed.filter(isEven), ...kinds].map((kind) => ({
    ...kind,
    rowsNear: finderOf(kind.rows),
  }));
}

/** Each record that a movement carries on to a row of its kind, with that row. */
export const movesUnder = (by: Transform, kinds: Kind[], reach = roundingUnder(by)) =>
  kinds.flatMap(({ records, rowsNear }) =>
    records.flatMap((record) =>
      rowsNear(transform(by, placeOf(record)), reach).map((row) => ({
        from: placeOf(record),
        to: placeOf(row),
        isSure: nothingReplaced(row, record),
      })),
    ),
  );

export type Move = ReturnType<typeof movesUnder>[number];

export function fitOf(by: Transform, kinds: Kind[], reach = roundingUnder(by)) {
  const moves = movesUnder(by, kinds, reach);
  const reached = new Set(moves.map(({ to }) => to));
  const went = sumBy(kinds, ({ records }) => records.length) - moves.length;
  const came = sumBy(kinds, ({ rows, records }) => {
    const others = rows.map(placeOf).filter((place) => !reached.has(place));
    if (others.length === 0) return 0;
    const recordsNear = finderOf(records.map((one) => ({ at: transform(by, placeOf(one)) })));
    return others.filter((place) => !recordsNear(place, reach)[0]).length;
  });
  return {
    by,
    moves,
    /** The markers that it accounts for, with one for each stack. */
    stayed: reached.size,
    /** Those that it leaves as removed or added. */
    misfits: went + came,
    /** Those that went while another came, and so may only have moved. */
    strays: Math.min(went, came),
  };
}

export type Fit = ReturnType<typeof fitOf>;
