import memoize from 'lodash/memoize';

import { boxAround, contains, type Box } from '../plane';
import type { PinFilter } from './cells';
import { groupPins, type Cluster } from './grouping';
import type { PinIndex } from './pinIndex';

interface CrowdRules {
  hiddenCategoryIds: readonly string[];
  /** A flag for each pin that is hidden because it has been found. */
  hiddenAsFound?: Uint8Array;
  focusIds: readonly string[];
  selectedId?: string;
}

export type Emphasis = 'plain' | 'focused' | 'selected';

/** How many spacings keep their clusters, so that zooming back is free and memory stays flat. */
const SPACINGS_KEPT = 8;

/** A focus of up to this many pins is drawn whole, however far out the camera is. */
const MOST_KEPT_APART = 30;

/** In map pixels: so close that even at the last zoom one pin hides the other. */
export const SAME_SPOT = 8;

/** Groups a few pins, merging only those on one spot. */
function keepApart(index: PinIndex, numbers: number[]) {
  const placeOf = (n: number) => ({ x: index.xs[n]!, y: index.ys[n]! });
  const stacks = groupPins(index, (n) => numbers.includes(n), SAME_SPOT);
  const clusters = [...new Set(numbers.flatMap((n) => stacks.clustersIn(boxAround([placeOf(n)]))))];
  const clustersIn = (box: Box) => clusters.filter(({ leader }) => contains(box, placeOf(leader)));
  return { clustersIn, countIn: (box: Box) => clustersIn(box).length };
}

/**
 * The pins that the rules let through. Focused pins merge only with each other, and the selected
 * one with none; both are drawn whatever the filters say.
 */
export function gatherCrowd(index: PinIndex, rules: CrowdRules) {
  const { categories, categoryIds } = index;
  const { hiddenAsFound, selectedId } = rules;
  const hidden = categoryIds.map((id) => rules.hiddenCategoryIds.includes(id));
  const [selected] = index.numbersOf(selectedId === undefined ? [] : [selectedId]);
  const focused = new Set(index.numbersOf(rules.focusIds));

  const setAside = hiddenAsFound?.slice() ?? new Uint8Array(index.count);
  for (const n of focused) setAside[n] = 1;
  if (selected !== undefined) setAside[selected] = 1;

  const isPlain: PinFilter = (n) => !setAside[n] && !hidden[categories[n]!];
  const isFocused: PinFilter = (n) => n !== selected && focused.has(n);
  const few = focused.size <= MOST_KEPT_APART && keepApart(index, [...focused].filter(isFocused));

  const groupingsAt = memoize((spacing: number) => [
    { emphasis: 'plain' as const, ...groupPins(index, isPlain, spacing) },
    { emphasis: 'focused' as const, ...(few || groupPins(index, isFocused, spacing)) },
  ]);
  const kept = (groupingsAt.cache = new Map());
  const alone = selected === undefined ? [] : [{ leader: selected, members: [selected] }];

  return {
    index,
    /** `spacing` is in map pixels. */
    countIn(box: Box, spacing: number, enough: number): number {
      return groupingsAt(spacing).reduce(
        (sum, { countIn }) => sum + countIn(box, enough),
        alone.length,
      );
    },
    clustersIn(box: Box, spacing: number): { emphasis: Emphasis; clusters: Cluster[] }[] {
      const groupings = groupingsAt(spacing);
      for (const key of kept.keys()) {
        if (kept.size > SPACINGS_KEPT && key !== spacing) kept.delete(key);
      }
      return [
        ...groupings.map(({ emphasis, clustersIn }) => ({ emphasis, clusters: clustersIn(box) })),
        { emphasis: 'selected', clusters: alone },
      ];
    },
  };
}

export type Crowd = ReturnType<typeof gatherCrowd>;
