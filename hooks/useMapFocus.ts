import { useMemo } from 'react';

import { resolveFocus } from '@/lib/places/focus';
import type { MapRequest } from '@/lib/routes';
import { selectPins } from '@/store/pins';

import { useCatalog } from './useCatalog';
import { useFoundMarks } from './useFound';
import { usePlan } from './usePlan';
import { useNextSteps } from './useQuests';
import { useAppSelector } from './useStore';

/** What a request highlights. The plan and the next steps follow the player's progress. */
export function useMapFocus(request: MapRequest) {
  const catalog = useCatalog();
  const { has: isFound } = useFoundMarks();
  const allSteps = useNextSteps();
  const plan = usePlan();
  const allPins = useAppSelector(selectPins);
  // Any other focus must not be made again, and its pins regrouped, when these change.
  const nextSteps = request.steps ? allSteps : undefined;
  const missing = request.plan ? plan.missing : undefined;
  const ownPins = request.pins ? allPins : undefined;
  return useMemo(() => {
    const missingEntryIds = missing?.map(({ entryId }) => entryId);
    return resolveFocus(catalog, request, { isFound, nextSteps, missingEntryIds, ownPins });
  }, [catalog, request, isFound, nextSteps, missing, ownPins]);
}
