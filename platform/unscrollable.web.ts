// A browser scrolls even `overflow: hidden` to whatever takes the focus, and never scrolls it back.
export const unscrollable = { overflowX: 'clip', overflowY: 'clip' };
