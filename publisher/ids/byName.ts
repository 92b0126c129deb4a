import { distance } from 'fastest-levenshtein';

import type { Traits } from './lock';
import { exactly, type Pairing } from './pairing';

/** A row is known by its name. Renamed, it is known by a description that no other row has. */
export function pairByName({ same, inOrder, lastLeft, unique }: Pairing) {
  inOrder(exactly);
  lastLeft(same('name', 'within', 'details'));
  lastLeft(same('name', 'within'));
  unique(same('name'));
  unique(same('within', 'details'), ({ details }) => details);
}

const MOST_EDITED = 0.15;

const isRewording = (a: Traits, b: Traits) =>
  distance(a.name, b.name) <= Math.max(a.name.length, b.name.length) * MOST_EDITED;

/** An objective is known by its text within its quest, even once a slip in that is mended. */
export function pairByText({ same, inOrder, groups, pair }: Pairing) {
  inOrder(exactly);
  inOrder(same('name', 'within'));
  for (const { rows, records } of groups(same('within'))) {
    for (const row of rows) {
      const [record, rival] = records.filter((one) => !one.gone && isRewording(row, one));
      if (!record || rival) continue;
      if (rows.every((other) => other === row || !isRewording(other, record))) pair(row, record);
    }
  }
}
