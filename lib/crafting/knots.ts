/** Entries that all lead to one another, or one entry alone. */
export type Knot = readonly string[];

/**
 * Finds an entry's knot (Tarjan's strongly connected components), looking only at what the entry
 * leads to. `onKnot` hears of each knot once, after all the knots below it. There is no recursion,
 * since a chain of recipes may be longer than the call stack.
 */
export function createKnotFinder(
  needsOf: (entryId: string) => readonly string[],
  onKnot?: (knot: Knot) => void,
) {
  const knots = new Map<string, Knot>();
  const loose: string[] = [];
  const places = new Map<string, number>();

  function enter(entryId: string) {
    const place = loose.push(entryId) - 1;
    places.set(entryId, place);
    return { place, lowest: place, needs: needsOf(entryId), next: 0 };
  }

  return function knotOf(entryId: string): Knot {
    const trail = knots.has(entryId) ? [] : [enter(entryId)];
    for (let visit = trail.at(-1); visit; visit = trail.at(-1)) {
      const need = visit.needs[visit.next++];
      if (need === undefined) {
        trail.pop();
        const parent = trail.at(-1);
        if (parent) parent.lowest = Math.min(parent.lowest, visit.lowest);
        if (visit.lowest < visit.place) continue;
        const knot = loose.splice(visit.place).sort();
        for (const member of knot) knots.set(member, knot);
        onKnot?.(knot);
      } else if (!knots.has(need)) {
        const place = places.get(need);
        if (place === undefined) trail.push(enter(need));
        else visit.lowest = Math.min(visit.lowest, place);
      }
    }
    return knots.get(entryId) ?? [entryId];
  };
}

/**
 * All that an entry leads to in one step or more, each with its distance and the entry before it
 * on a shortest way there.
 */
export function reachFrom(
  entryId: string,
  needsOf: (entryId: string) => readonly string[],
  maxSteps = Infinity,
) {
  const reached = new Map<string, { steps: number; via: string }>();
  const spread = (via: string, steps: number) => {
    for (const need of needsOf(via)) if (!reached.has(need)) reached.set(need, { steps, via });
  };
  spread(entryId, 1);
  reached.forEach(({ steps }, id) => steps < maxSteps && spread(id, steps + 1));
  return reached;
}
