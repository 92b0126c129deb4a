import { house, type HouseStyle } from '../buildings/house';
import { logPile, stake, stall } from '../buildings/props';
import { battlements, flaggedSpire, tower } from '../buildings/tower';
import { BANNER, PLASTER, SLATE, SNOW, TILE, TIMBER } from '../drawing/colour';
import { type Figure, stand } from '../drawing/figure';
import type { PlaceId } from '../geography/gazetteer';
import { oval } from '../maths/lines';
import { randomFor } from '../maths/random';
import { cairn } from '../nature/rocks';
import { broadleaf } from '../nature/trees';
import { chimney } from './foundry';
import { keep } from './strongholds';

export interface Town extends Omit<HouseStyle, 'roof'> {
  id: PlaceId;
  roofs: [string, ...string[]];
  paving: string;
  /** What sets it apart, laid out round its middle. Houses fill the room that is left. */
  sights: Figure[];
}

const random = randomFor('town sights');

const hall = (style: HouseStyle) => house({ ...style, length: 76, width: 40, height: 34 });
const steeple = (roof: string, stone: string) =>
  tower({ radius: 19, height: 96, stone, crown: flaggedSpire(roof) });

export const TOWNS: Town[] = [
  {
    id: 'wickham-cross',
    wall: PLASTER,
    walling: 'timbered',
    roofs: [TILE, '#DE7A45', '#B94A38'],
    paving: '#E4D2A6',
    sights: [
      stand(keep('#E9DFC9', '#3F6FA8'), -96, -70),
      stand(broadleaf(random, '#63A546'), -44, -40, 0.6),
      stand(broadleaf(random, '#63A546'), -156, -44, 0.7),
      stand(stall(BANNER), 52, -22),
      stand(stall('#3F6FA8'), 48, 52),
      stand(stall('#4E9A4E'), -52, 40),
    ],
  },
  {
    id: 'gullhaven',
    wall: '#FDFAF0',
    walling: 'stone',
    roofs: ['#3F7FC0', '#5A9BD2', '#33669F'],
    paving: '#E6DCC0',
    sights: [stand(steeple('#33669F', '#FDFAF0'), -56, -40), stand(stall('#3F7FC0'), 10, 56)],
  },
  {
    id: 'tarnside',
    wall: PLASTER,
    walling: 'timbered',
    roofs: ['#3E948C', '#C9653F', '#58A89A'],
    paving: '#E0D3A2',
    sights: [stand(steeple('#3E948C', PLASTER), 66, -26), stand(stall('#3E948C'), 44, 66)],
  },
  {
    id: 'eelmarket',
    wall: '#BFA47A',
    walling: 'logs',
    stilts: 15,
    roofs: ['#E2C878', '#CDAE62', '#B9844E'],
    paving: '#A9A672',
    sights: [
      stand(hall({ wall: '#BFA47A', roof: '#C9B268', walling: 'logs', stilts: 18 }), 0, -44),
      stand(stall('#3E948C'), -46, 36),
    ],
  },
  {
    id: 'sawyers-rest',
    wall: '#C8935A',
    walling: 'logs',
    roofs: ['#8A5A3C', '#A3482F', '#77603F'],
    paving: '#CDB581',
    sights: [
      stand(hall({ wall: '#C8935A', roof: '#A3482F', walling: 'logs' }), 30, -56),
      stand(logPile, -30, 56),
      stand(logPile, 40, 76),
      stand(logPile, 170, -30),
    ],
  },
  {
    id: 'highcairn',
    wall: '#CFCABD',
    walling: 'stone',
    roofs: [SLATE, '#7C86A0', '#565F7A'],
    paving: '#C9C0AA',
    sights: [
      stand(tower({ radius: 33, height: 136, stone: '#CFCABD', crown: battlements }), 4, -50),
      stand(cairn, 36, 44, 1.5),
    ],
  },
  {
    id: 'foxhollow',
    wall: PLASTER,
    walling: 'timbered',
    roofs: ['#C99A48', '#A87238', '#8F6A3A'],
    paving: '#C3C777',
    sights: [
      stand(hall({ wall: PLASTER, roof: '#B5823C', walling: 'timbered' }), 10, -64),
      stand(broadleaf(random, '#CB4F2B'), 76, 16, 1.4),
    ],
  },
  {
    id: 'slagford',
    wall: '#DDB595',
    walling: 'stone',
    roofs: ['#4E4A58', '#B8553A', '#66606C'],
    paving: '#BBA58A',
    sights: [
      stand(chimney(120), -44, -60),
      stand(chimney(92), 100, -10),
      stand(chimney(70), -76, 84),
    ],
  },
  {
    id: 'lastlight',
    wall: '#B27E4E',
    walling: 'logs',
    roofs: [SNOW, '#E4EEF8'],
    paving: '#D9D2C6',
    sights: [
      stand(steeple('#A3482F', TIMBER), -48, -44),
      ...oval(0, 0, 196, 150, 124)
        .filter(({ x }) => x < 16 || x > 110)
        .map(({ x, y }) => stand(stake, x, y)),
    ],
  },
];
