import type { Point } from '@/lib/geometry';

/** Each region's name, and where its label sits. */
export const REGIONS = {
  rimefell: { name: 'Rimefell', x: 4200, y: 1200 },
  blackpine: { name: 'Blackpine Reach', x: 2200, y: 2250 },
  cairnmoor: { name: 'Cairnmoor', x: 5800, y: 2150 },
  hallow: { name: 'The Hallow', x: 4096, y: 3950 },
  russetwood: { name: 'Russetwood', x: 6200, y: 3900 },
  fen: { name: 'Sallow Fen', x: 1950, y: 4950 },
  hearthmead: { name: 'Hearthmead', x: 3600, y: 6150 },
  cinderhorn: { name: 'Cinderhorn', x: 5700, y: 6300 },
  saltwrack: { name: 'Saltwrack Isles', x: 2400, y: 7150 },
} as const;

export type RegionId = keyof typeof REGIONS;

interface Place extends Point {
  name: string;
  kind: 'town' | 'beacon' | 'landmark';
  /** How far its buildings and their clearing reach. */
  radius: number;
}

const place =
  (kind: Place['kind']) =>
  (name: string, x: number, y: number, radius = 80): Place => ({ name, kind, x, y, radius });
const town = place('town');
const beacon = place('beacon');
const landmark = place('landmark');

export const PLACES = {
  'wickham-cross': town('Wickham Cross', 3680, 5600, 270),
  gullhaven: town('Gullhaven', 3270, 6780, 220),
  tarnside: town('Tarnside', 3700, 4320, 190),
  eelmarket: town('Eelmarket', 1900, 4460, 180),
  'sawyers-rest': town("Sawyer's Rest", 2400, 2600, 180),
  highcairn: town('Highcairn', 5700, 2500, 190),
  foxhollow: town('Foxhollow', 6120, 4180, 190),
  slagford: town('Slagford', 5080, 5700, 190),
  lastlight: town('Lastlight', 4100, 1750, 160),
  'rime-beacon': beacon('Rime Beacon', 3540, 1720),
  'pine-beacon': beacon('Pine Beacon', 2950, 2350),
  'moor-beacon': beacon('Moor Beacon', 6250, 2850),
  'russet-beacon': beacon('Russet Beacon', 5750, 4850),
  'fen-beacon': beacon('Fen Beacon', 2620, 4720),
  'mead-beacon': beacon('Mead Beacon', 4350, 6500),
  'cinder-beacon': beacon('Cinder Beacon', 5950, 6720),
  'drowned-abbey': landmark('The Drowned Abbey', 4150, 3630, 170),
  'frozen-gate': landmark('The Frozen Gate', 4400, 860, 170),
  'nine-sisters': landmark('The Nine Sisters', 6300, 2000, 150),
  'kings-barrow': landmark("King's Barrow", 5320, 2000, 150),
  'elder-oak': landmark('The Elder Oak', 6520, 4820, 190),
  'sunken-tollhouse': landmark('The Sunken Tollhouse', 1540, 5220, 120),
  'old-foundry': landmark('The Old Foundry', 5450, 6520, 150),
  'cinderhorn-crater': landmark("The Cinderhorn's Crater", 5820, 5860, 110),
  'wolfstone-keep': landmark('Wolfstone Keep', 1800, 2050, 200),
  'broken-aqueduct': landmark('The Broken Aqueduct', 4600, 4900, 200),
  'marigold-wreck': landmark('The Wreck of the Marigold', 2200, 7400, 130),
  'wrack-light': landmark('Wrack Light', 2850, 7520, 90),
};

export type PlaceId = keyof typeof PLACES;
