import { formatAmount } from '@/lib/crafting/amounts';
import type { Recipe } from '@/lib/schema';

/** "2 batches of 3 · 1 spare · Furnace". */
export function describeCrafts({ outputQty, station }: Recipe, crafts: number, need: number) {
  const [one, many] = outputQty > 1 ? ['batch', 'batches'] : ['craft', 'crafts'];
  const size = outputQty > 1 ? ` of ${formatAmount(outputQty)}` : '';
  const spare = Number.isSafeInteger(need) ? crafts * outputQty - need : 0;
  return [
    `${formatAmount(crafts)} ${crafts === 1 ? one : many}${size}`,
    spare > 0 && `${formatAmount(spare)} spare`,
    station,
  ]
    .filter(Boolean)
    .join(' · ');
}
