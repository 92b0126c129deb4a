/** The style of a tab that is not in front. Phones detach such a tab, so they need none. */
export const outOfSight = {};

/** How a screen lies on the one before it. */
export const STACK_PRESENTATION = 'card';
