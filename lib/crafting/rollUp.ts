import { addTo, craftsFor } from './amounts';
import { pool } from './pool';
import { gravestStop, type Step, type Stop } from './walk';

export interface Material {
  entryId: string;
  /** With every branch rounded up to whole batches by itself. */
  amount: number;
  /** With the leftovers of one branch used in the next. Never more than `amount`. */
  reusing: number;
  stop?: Stop;
}

interface RollUp {
  /** In the order in which the recipes name them, whatever the quantity. */
  materials: Material[];
  stop?: Stop;
  /** The branches were too many to round one by one, so each `amount` is its `reusing`. */
  pooledOnly: boolean;
}

const MAX_ROUNDINGS = 400_000;

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

/** For each step, the least amount that comes out in whole batches all the way down. */
function evenLots(steps: readonly Step[]) {
  const lots = new Map<Step, number>();
  for (const step of [...steps].reverse()) {
    const crafts = step.parts.reduce((common, { step: part, qty }) => {
      const lot = lots.get(part) ?? 1;
      if (!Number.isSafeInteger(common * lot)) return Infinity;
      return (common * lot) / gcd(lot, common * gcd(lot, qty));
    }, 1);
    lots.set(step, crafts * (step.recipe?.outputQty ?? 1));
  }
  return lots;
}

/**
 * The sum over all branches, without visiting each. Branches that need the same number of crafts
 * are counted together, and so are even lots, which no rounding touches.
 */
function sumBranches(steps: readonly Step[], root: Step, quantity: number) {
  const lots = evenLots(steps);
  const totals = new Map<string, number>();
  const evenCrafts = new Map<Step, number>();
  const branchesByCrafts = new Map<Step, Map<number, number>>();
  let roundings = 0;

  function supply(step: Step, qty: number, askers: ReadonlyMap<number, number>) {
    const { recipe } = step;
    const lot = lots.get(step) ?? 1;
    const branches = branchesByCrafts.get(step) ?? new Map<number, number>();
    let even = 0;
    askers.forEach((count, crafts) => {
      const odd = (crafts * qty) % lot;
      even += (crafts * qty - odd) * count;
      if (recipe && odd > 0) addTo(branches, craftsFor(odd, recipe), count);
    });
    branchesByCrafts.set(step, branches);
    if (recipe) addTo(evenCrafts, step, craftsFor(even, recipe));
    else addTo(totals, step.entryId, even);
    roundings += askers.size;
  }

  supply(root, quantity, new Map([[1, 1]]));
  for (const step of steps) {
    const branches = branchesByCrafts.get(step);
    const even = evenCrafts.get(step);
    if (!branches) continue;
    if (even) addTo(branches, even, 1);
    for (const part of step.parts) supply(part.step, part.qty, branches);
    if (roundings > MAX_ROUNDINGS) return undefined;
  }
  return totals;
}

/** The raw materials for a quantity of the entry that `root` unfolds. */
export function rollUp(root: Step, quantity: number): RollUp {
  const pooled = pool(new Map([[root, quantity]]));
  const steps = pooled.map(({ step }) => step);
  const totals = sumBranches(steps, root, quantity);

  const materials = new Map<string, Material>();
  for (const { step, need } of pooled.reverse()) {
    if (step.recipe) continue;
    const { entryId } = step;
    const before = materials.get(entryId);
    const reusing = need + (before?.reusing ?? 0);
    const amount = totals?.get(entryId) ?? reusing;
    materials.set(entryId, { entryId, amount, reusing, stop: before?.stop ?? step.stop });
  }
  return { materials: [...materials.values()], stop: gravestStop(steps), pooledOnly: !totals };
}
