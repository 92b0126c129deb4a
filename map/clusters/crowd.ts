import memoize from 'lodash/memoize';

import type { Box } from '../plane';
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

  const layers: [Emphasis, PinFilter][] = [
    ['plain', (n) => !setAside[n] && !hidden[categories[n]!]],
  ];
  if (focused.size > 0) layers.push(['focused', (n) => n !== selected && focused.has(n)]);

  const groupingsAt = memoize((spacing: number) =>
    layers.map(([emphasis, takesPart]) => ({ emphasis, ...groupPins(index, takesPart, spacing) })),
  );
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
      for (const key of kept.keys())
        if (kept.size > SPACINGS_KEPT && key !== spacing) kept.delete(key);
      return [
        ...groupings.map(({ emphasis, clustersIn }) => ({ emphasis, clusters: clustersIn(box) })),
        { emphasis: 'selected', clusters: alone },
      ];
    },
  };
}

export type Crowd = ReturnType<typeof gatherCrowd>;
