// Keeps the keyboard's focus out of it. Unlike `display: none`, this also keeps its layout.
export const outOfSight = { visibility: 'hidden' };

// Under a `card` a screen gets `display: none`, where a list measures no height and mounts every row.
export const STACK_PRESENTATION = 'transparentModal';
