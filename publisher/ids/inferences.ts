// A row removed and a like one added can give the very files that an edit of that row gives. No rule
// can tell the two apart, so the content team is shown each edit that was inferred.
import compact from 'lodash/compact';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { countOf } from '@/lib/format';

import { IDENTITY, type Transform } from '../map/transform';
import { describePlace, quote } from '../problems';
import type { SourceRow } from '../tables/row';
import { nothingReplaced } from './byChange';
import type { Locked, Traits } from './lock';
import type { Pairing } from './pairing';
import { blurUnder, describePoint, gapOf } from './places';

function describeDrift({ x, y }: Transform) {
  const scales = uniq([round(x.scale, 3), round(y.scale, 3)]).join(' across and ');
  const shift = describePoint({ x: x.offset, y: y.offset });
  return `All markers moved with the map: scaled by ${scales}, shifted by ${shift}.`;
}

/** A line for each row that moved, was renamed, came back or was edited among namesakes. */
export function inferencesOf(
  { pairs }: Pairing,
  drift: Transform,
  sourceOf: (row: Traits) => SourceRow | undefined,
) {
  const blur = blurUnder(drift);
  const editsOf = (row: Traits, record: Locked, gap: number) =>
    compact([
      record.gone && 'came back',
      record.name !== row.name && `was ${quote(record.name)}`,
      record.at &&
        gap > blur &&
        `moved ${countOf(Math.ceil(gap), 'pixel')} from ${describePoint(record.at)}`,
      record.at && (row.within !== record.within || !nothingReplaced(row, record)) && 'was edited',
      (row.parts ?? record.parts) && record.cells !== row.cells && 'was edited among namesakes',
    ]);

  const inferred = [...pairs].flatMap(([row, record]) => {
    const gap = gapOf(row, record);
    const edits = editsOf(row, record, gap).join(' and ');
    const place = edits && sourceOf(row)?.place();
    if (!place) return [];
    return { gap, line: `${describePlace(place)}: ${record.id} ${quote(row.name)} ${edits}.` };
  });
  // The longest moves come last, where the terminal leaves them in view.
  const lines = sortBy(inferred, 'gap').map(({ line }) => line);
  return drift === IDENTITY || pairs.size === 0 ? lines : [describeDrift(drift), ...lines];
}
