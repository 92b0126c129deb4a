import { formatAmount } from '@/lib/crafting/amounts';
import type { Recipe } from '@/lib/schema';

/** "3 crafts", or "2 batches of 4". */
export function describeCrafts({ outputQty }: Recipe, crafts: number) {
  const count = formatAmount(crafts);
  if (outputQty === 1) return `${count} ${crafts === 1 ? 'craft' : 'crafts'}`;
  return `${count} ${crafts === 1 ? 'batch' : 'batches'} of ${formatAmount(outputQty)}`;
}
