/** The style of a view that cuts off its children and never scrolls. Phones need none. */
export const unscrollable = {};
