import { type Line, line, meander } from '../maths/lines';
import { PLACES } from './gazetteer';

interface River {
  name: string;
  /** From source to mouth. */
  course: Line;
  sourceWidth: number;
  mouthWidth: number;
}

function river(name: string, sourceWidth: number, mouthWidth: number, through: number[]): River {
  return { name, sourceWidth, mouthWidth, course: meander(line(through), 34) };
}

export const RIVERS = [
  river(
    'The Whitewater',
    26,
    58,
    [3820, 1380, 3760, 1700, 3830, 2050, 3700, 2350, 3900, 2750, 3950, 3200],
  ),
  river(
    'The Long Wend',
    50,
    78,
    [
      4200, 4100, 4260, 4520, 4100, 4850, 4200, 5200, 4080, 5550, 4120, 5920, 3880, 6250, 3640,
      6500, 3560, 6780, 3530, 7020,
    ],
  ),
  river(
    'The Sallow',
    42,
    70,
    [3450, 3780, 3050, 3950, 2800, 4250, 2450, 4350, 2180, 4640, 1800, 4720, 1450, 4740, 980, 4900],
  ),
  river(
    'The Foxrun',
    10,
    66,
    [
      6020, 2720, 5830, 3050, 5650, 3450, 5730, 3850, 5840, 4320, 6170, 4480, 6560, 4350, 6900,
      4500, 7300, 4560,
    ],
  ),
  river('Sawpit Beck', 8, 42, [2780, 1950, 2660, 2400, 2700, 2850, 2520, 3200, 2280, 3520]),
  river('Heather Burn', 8, 38, [4950, 2080, 4920, 2600, 4660, 2900, 4540, 3270]),
  river('Arch Brook', 8, 32, [4830, 4520, 4650, 4700, 4600, 4930, 4450, 5140, 4190, 5210]),
  river('The Slag Run', 8, 40, [5060, 5150, 4830, 5450, 4800, 5850, 4880, 6200, 4920, 6620]),
];

const FORKS = {
  west: { x: 3050, y: 3250 },
  north: { x: 4150, y: 2250 },
  east: { x: 5380, y: 4020 },
  fen: { x: 2330, y: 5020 },
};

const STOPS = { ...PLACES, ...FORKS };

function road(from: keyof typeof STOPS, to: keyof typeof STOPS, ...through: number[]): Line {
  return meander([STOPS[from], ...line(through), STOPS[to]], 14);
}

export const HIGHWAYS = [
  road('wickham-cross', 'gullhaven', 3600, 5950, 3330, 6380),
  road('wickham-cross', 'tarnside', 3740, 5150, 3600, 4750),
  road('wickham-cross', 'slagford', 4080, 5640, 4500, 5590, 4800, 5670),
  road('wickham-cross', 'fen', 3200, 5540, 2750, 5220),
  road('fen', 'eelmarket', 2020, 4880, 1930, 4700),
  road('tarnside', 'west', 3330, 4230, 3130, 3880),
  road('west', 'sawyers-rest', 2930, 2820, 2680, 2660),
  road('west', 'north', 3380, 2780, 3800, 2540),
  road('north', 'lastlight', 4170, 2000),
  road('north', 'highcairn', 4600, 2400, 5150, 2440),
  road('highcairn', 'east', 5450, 2950, 5260, 3500),
  road('tarnside', 'east', 4240, 4420, 4780, 4260),
  road('east', 'foxhollow', 5760, 4090),
  road('east', 'slagford', 5460, 4600, 5260, 5200),
];

export const TRAILS = [
  road('lastlight', 'frozen-gate', 4330, 1400),
  road('sawyers-rest', 'wolfstone-keep', 2000, 2400),
  road('highcairn', 'nine-sisters', 6080, 2300),
  road('highcairn', 'kings-barrow', 5420, 2240),
  road('foxhollow', 'elder-oak', 6340, 4400, 6380, 4700),
  road('slagford', 'old-foundry', 5130, 6150, 5250, 6480),
  road('old-foundry', 'cinder-beacon', 5680, 6740),
  road('fen', 'sunken-tollhouse', 1930, 5240),
  road('gullhaven', 'mead-beacon', 3600, 6640, 4000, 6680),
];
