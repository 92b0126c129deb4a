import noop from 'lodash/noop';

/**
 * Reports each storage key that another copy of the app changes, or null if any may have changed.
 * Returns the function that stops it. A phone runs only one copy.
 */
export function watchOtherTabs(_onChange: (key: string | null) => void): () => void {
  return noop;
}
