import memoize from 'lodash/memoize';
import sumBy from 'lodash/sumBy';

import type { Step } from './walk';

const ROUNDING_ERROR = 1e-9;

/** What the loops among these steps mean for someone who has to carry them out. */
export function createFeedback(steps: readonly Step[]) {
  const looping = new Set(steps.filter(({ stop }) => stop === 'loop').map((step) => step.entryId));

  /** How much of an entry goes into one of what a step makes. */
  const shareOf = memoize((entryId: string) => {
    const shareIn: (step: Step) => number = memoize((step: Step) =>
      step.recipe
        ? sumBy(step.parts, (part) => part.qty * shareIn(part.step)) / step.recipe.outputQty
        : Number(step.entryId === entryId),
    );
    return shareIn;
  });
  const ownShare = (step: Step) => (looping.has(step.entryId) ? shareOf(step.entryId)(step) : 0);

  return {
    /** Whether a craft uses up as much of its own product as it makes: ingot, nuggets, ingot. */
    isFutile: (step: Step) => step.recipe !== undefined && ownShare(step) > 1 - ROUNDING_ERROR,

    /** The ingredients through which a step comes back to its own entry. */
    loopsThrough: ({ entryId, parts }: Step) =>
      parts.filter(({ step }) => shareOf(entryId)(step) > 0).map(({ step }) => step.entryId),

    /** How much of the stock can go to a need, keeping back what it takes to grow the rest. */
    spareFor(step: Step, need: number, stock: number) {
      if (stock >= need) return need;
      const share = ownShare(step);
      return Math.max(0, Math.floor((stock - need * share) / (1 - share) + ROUNDING_ERROR));
    },
  };
}
