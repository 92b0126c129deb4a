import sumBy from 'lodash/sumBy';

import type { Plan } from '@/lib/crafting/plan';
import { countOf } from '@/lib/format';

/** How far along a plan is. Every material weighs the same, so that 200 logs do not drown one gem. */
export function planProgress({ materials, missing, crafts }: Plan) {
  const left = crafts.filter(({ times }) => times > 0).length;
  const steps = countOf(left, 'crafting step');
  if (missing.length > 0) {
    return {
      share: 1 - sumBy(missing, ({ short, needed }) => short / needed) / materials.length,
      status: `${countOf(missing.length, 'material')} missing`,
      next: left > 0 ? `Then ${steps}` : 'Nothing to craft',
    };
  }
  if (left > 0) return { share: 1, status: 'Ready to craft', next: `${steps} to go` };
  return { share: 1, status: 'All done', next: 'You have all that you planned' };
}
