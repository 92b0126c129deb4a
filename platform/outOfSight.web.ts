// Keeps the keyboard's focus out of it. Unlike `display: none`, this also keeps its layout.
export const outOfSight = { visibility: 'hidden' };
