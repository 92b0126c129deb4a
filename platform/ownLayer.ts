import noop from 'lodash/noop';

/**
 * Lets a view move without being painted again, as every view on a phone already does. Returns the
 * function that undoes it.
 */
export const giveOwnLayer = (_view: unknown): (() => void) => noop;
