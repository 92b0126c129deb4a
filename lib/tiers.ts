import type { Tier } from './schema';

/** "Sturdy", or "Tier 9" for one that the content does not name. */
export const tierName = ({ level, name }: Tier) => name || `Tier ${level}`;

/** "Tier 2 · Sturdy". */
export function tierTitle({ level, name }: Tier): string {
  const number = `Tier ${level}`;
  return name && name !== number ? `${number} · ${name}` : number;
}
