import { useEffect } from 'react';

import { prepareSearch } from '@/lib/lore';
import { createPace } from '@/lib/pace';

import { useCatalog } from './useCatalog';

async function runInSlices(steps: Iterator<unknown>) {
  const pace = createPace();
  await pace.rest();
  while (!steps.next().done) if (pace.isDue()) await pace.rest();
}

/** Reads the notes between frames, so that the first keystroke does not parse them all. */
export function usePreparedSearch() {
  const catalog = useCatalog();
  useEffect(() => {
    const steps = prepareSearch(catalog);
    void runInSlices(steps);
    return () => void steps.return();
  }, [catalog]);
}
