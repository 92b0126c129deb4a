import { flame } from '../buildings/fire';
import { battlements, tower } from '../buildings/tower';
import { INK, shaded, STONE } from '../drawing/colour';
import { type Drawing, type Figure, stand } from '../drawing/figure';
import { ellipse } from '../drawing/shapes';
import { type PlaceId, PLACES } from '../geography/gazetteer';

const BASKET = 'M-20-18Q-18 6 0 6T20-18M-8-14l3 20M8-14l-3 20M-19-10Q0-2 19-10';

function beacon(id: PlaceId, stone: string, height: number, lean = 0): Figure {
  const shaft = tower({ radius: 29, height, stone, taper: 0.7, crown: battlements });
  const drawing: Drawing = (pen) => {
    pen.solid(ellipse(0, 9, 52, 23), shaded(STONE, 0.4));
    pen.solid(ellipse(0, 2, 52, 22), shaded(STONE, 0.1));
    pen.turned(lean, () => {
      shaft(pen);
      pen.at({ x: 0, y: -height - 12 }, flame, 1.2);
      pen.at({ x: 0, y: -height - 12 }, () => pen.stroke(BASKET, INK, 2.6));
    });
  };
  return stand(drawing, PLACES[id].x, PLACES[id].y);
}

export const BEACONS = [
  beacon('mead-beacon', '#F0E2BC', 118),
  beacon('fen-beacon', '#C4C8A4', 118, 0.07),
  beacon('pine-beacon', STONE, 156),
  beacon('russet-beacon', '#C9624A', 126),
  beacon('moor-beacon', '#BDBAB4', 86),
  beacon('cinder-beacon', '#B59A8C', 118),
  beacon('rime-beacon', '#BBD3E8', 118),
];
