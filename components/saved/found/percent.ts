/** Says 0% only for nothing and 100% only for everything. */
export function percentOf(part: number, total: number): string {
  if (part === 0) return '0%';
  return `${Math.floor((100 * part) / total) || '<1'}%`;
}
