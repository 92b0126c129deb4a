import sumBy from 'lodash/sumBy';

import type { Plan } from '@/lib/crafting/plan';
import { countOf } from '@/lib/format';

/** How far along a plan is. Every material weighs the same, so that 200 logs do not drown one gem. */
export function planProgress({ materials, missing, crafts }: Plan) {
  const craftsLeft = crafts.filter(({ times }) => times > 0).length;
  const lacking = sumBy(missing, ({ short, needed }) => short / needed);
  const share = missing.length > 0 ? 1 - lacking / materials.length : 1;
  if (missing.length > 0)
    return { share, status: `${countOf(missing.length, 'material')} missing` };
  return { share, status: craftsLeft > 0 ? 'Ready to craft' : 'All done' };
}

/** "Log, Flint and 3 more". */
export function listNames(names: readonly string[], most: number): string {
  const shown = names.slice(0, most).join(', ');
  return names.length > most ? `${shown} and ${names.length - most} more` : shown;
}
