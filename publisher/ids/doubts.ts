// A wrong guess would move a player's progress to another row, with nothing to show for it.
// So where the lock fits today's rows in more than one way, the content team has to say which.
import compact from 'lodash/compact';

import { quote } from '../problems';
import { MOST_OFFERED } from './byChange';
import { LOCK_FILE, type Locked, type Traits } from './lock';
import type { Doubt, Pairing } from './pairing';
import { describePoint } from './places';

/** With more markers adrift than this, they share one message. */
const MOST_ASKED = 8;

const CAUSES: Record<Doubt['cause'], string> = {
  rivals: 'the lock fits these rows in more than one way',
  changes: 'it has changed too much',
  map: 'too few markers stayed in place to show how the map moved',
};

const MAP_QUESTION =
  'Most markers are not where the lock has them, or fit it in more than one way. Give four of ' +
  `these rows, far apart, their ids from ${LOCK_FILE}, to show how the map moved. A row that is ` +
  'still listed then needs its id too, or an unused one if it is new.';

function describe({ id, name, at, step }: Locked, row: Traits) {
  const facts = compact([
    name !== row.name && quote(name),
    at && `last at ${describePoint(at)}`,
    step !== undefined && `step ${step}`,
  ]);
  return quote(id) + (facts.length > 0 ? ` (${facts.join(', ')})` : '');
}

/** What to tell the content team about each row that is in doubt. */
export const questionsOf = ({ doubts }: Pairing) =>
  Array.from(doubts, ([row, { cause, records }]): [Traits, string] => {
    if (cause === 'map' && doubts.size > MOST_ASKED) return [row, MAP_QUESTION];
    const ids = records.slice(0, MOST_OFFERED).map((record) => describe(record, row));
    return [
      row,
      `Cannot tell whether this is ${ids.join(', ')} or a new row: ${CAUSES[cause]}. ` +
        'Put the right id here, or an unused one for a new row.',
    ];
  });
