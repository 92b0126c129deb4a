import type { MapExtent } from '@/lib/geometry';

import { groupPins } from '../clusters/grouping';
import { indexPins } from '../clusters/pinIndex';
import { contains, type Box } from '../plane';
import type { Mark } from './marks';

/** Enough for the steps of a long quest. */
const MOST_KEPT_APART = 64;

/** The extra pins in a box. Once there are many, they merge with each other as any pins do. */
export function extrasIn(extras: readonly Mark[], box: Box, spacing: number, map: MapExtent) {
  if (extras.length <= MOST_KEPT_APART) return extras.filter((mark) => contains(box, mark));
  const merging = extras.filter(({ emphasis }) => emphasis !== 'selected');
  const index = indexPins(
    merging.map((mark) => ({ ...mark, categoryId: '', collectible: false })),
    map,
  );
  const counts = new Map(
    groupPins(index, () => true, spacing)
      .clustersIn(box)
      .map(({ leader, members }) => [index.pin(leader).id, members.length]),
  );
  return extras.flatMap((mark) => {
    const count = mark.emphasis === 'selected' ? 1 : counts.get(mark.id);
    return count ? { ...mark, count } : [];
  });
}
