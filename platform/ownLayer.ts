/** Lets a view move without being painted again, as every view on a phone already does. */
export function giveOwnLayer(_view: unknown) {}
