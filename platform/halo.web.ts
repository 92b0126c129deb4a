const OFFSETS = [
  '-1px -1px',
  '1px -1px',
  '-1px 1px',
  '1px 1px',
  '-1.5px 0',
  '1.5px 0',
  '0 -1.5px',
  '0 1.5px',
];

export function haloLayers(colour: string) {
  return [{ textShadow: OFFSETS.map((offset) => `${offset} 1.5px ${colour}`).join() }];
}
