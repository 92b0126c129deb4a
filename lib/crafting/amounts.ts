import { formatCount } from '../format';
import type { Recipe } from '../schema';

/** The most that the player can enter in the plan. */
export const MOST_TYPED = 999_999;

export const craftsFor = (need: number, { outputQty }: Recipe) => Math.ceil(need / outputQty);

export function addTo<Key>(totals: Map<Key, number>, key: Key, amount: number) {
  totals.set(key, (totals.get(key) ?? 0) + amount);
}

const raised = (digits: string) => digits.replace(/\d/g, (digit) => '⁰¹²³⁴⁵⁶⁷⁸⁹'.charAt(+digit));

/** Every digit while all of them are certain, and "≈ 1.23 × 10²¹" beyond that. */
export function formatAmount(amount: number): string {
  if (amount <= Number.MAX_SAFE_INTEGER) return formatCount(amount);
  const [figure, power = ''] = amount.toExponential(2).split('e+');
  return `≈ ${figure} × 10${raised(power)}`;
}
