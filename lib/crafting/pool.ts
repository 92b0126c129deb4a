import { addTo, craftsFor } from './amounts';
import { topDown, type Step } from './walk';

interface PooledStep {
  step: Step;
  need: number;
  crafts: number;
}

/**
 * Adds up all the demand for each step before rounding it to batches, from the top down.
 * `toCraft` says how much of a step's need is left to be crafted.
 */
export function pool(
  wanted: ReadonlyMap<Step, number>,
  toCraft: (step: Step, need: number) => number = (_, need) => need,
): PooledStep[] {
  const demand = new Map(wanted);
  const pooled: PooledStep[] = [];
  for (const step of topDown(wanted.keys())) {
    const need = demand.get(step);
    if (!need) continue;
    const crafts = step.recipe ? craftsFor(toCraft(step, need), step.recipe) : 0;
    for (const part of step.parts) addTo(demand, part.step, crafts * part.qty);
    pooled.push({ step, need, crafts });
  }
  return pooled;
}
