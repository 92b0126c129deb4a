import { distance } from 'fastest-levenshtein';
import memoize from 'lodash/memoize';
import once from 'lodash/once';

import { quote } from './problems';

/** Suggestions stop here, so that a huge table of wrong names is still checked in seconds. */
const MOST_COMPARISONS = 20_000_000;

/** Gives ` Did you mean "…"?` for a text that is a slip away from one of the names, else ''. */
export function suggester(names: () => Iterable<string>) {
  const known = once(() =>
    [...new Set(names())].map((name) => [name, name.toLowerCase()] as const),
  );
  let comparisons = 0;

  return memoize((text: string) => {
    comparisons += known().length;
    if (comparisons > MOST_COMPARISONS) return '';
    const typed = text.toLowerCase();
    let best: string | undefined;
    let least = Math.min(typed.length, Math.max(2, Math.floor(typed.length / 3)) + 1);
    for (const [name, folded] of known()) {
      if (Math.abs(folded.length - typed.length) >= least) continue;
      const edits = distance(typed, folded);
      if (edits < least) [best, least] = [name, edits];
    }
    return best === undefined ? '' : ` Did you mean ${quote(best)}?`;
  });
}

export const didYouMean = (text: string, names: Iterable<string>) => suggester(() => names)(text);
