import { countOf } from '@/lib/format';
import type { Holdings } from '@/store/playthroughs';

/** Such as "41 found marks · 6 quest steps". */
export function describeHoldings({ found, objectives, pins, markerNotes, planItems }: Holdings) {
  const parts = [
    found && countOf(found, 'found mark'),
    objectives && countOf(objectives, 'quest step'),
    pins && countOf(pins, 'pin'),
    markerNotes && countOf(markerNotes, 'note'),
    planItems && countOf(planItems, 'planned item'),
  ];
  // A line never breaks between a number and its noun.
  return parts.filter(Boolean).join(' · ').replace(/(\d) /g, '$1\u00A0') || 'Nothing yet';
}
