import type { Pen } from '../drawing/pen';
import { polylines } from '../drawing/shapes';
import { HIGHWAYS, TRAILS } from '../geography/routes';
import { SHORELINE } from '../geography/shoreline';

const VERGE = '#F3E2AE40';
const KERB = '#7D5C3A';
const DUST = '#F1DDAA';

function paintWays(pen: Pen) {
  for (const trail of TRAILS) {
    pen.stroke(trail, '#EBD9A880', 19);
    pen.stroke(trail, KERB, 5.5, [15, 15]);
  }
  // One coat over all roads at a time, so that they merge where they meet.
  for (const road of HIGHWAYS) pen.stroke(road, VERGE, 42);
  for (const road of HIGHWAYS) pen.stroke(road, KERB, 24);
  for (const road of HIGHWAYS) pen.stroke(road, DUST, 20);
  for (const road of HIGHWAYS) pen.stroke(road, '#D2B47E', 9, [70, 22, 26, 30]);
  for (const road of HIGHWAYS) pen.stroke(road, DUST, 6);
}

/** Roads stop at the water's edge, where the bridges take over. */
export function paintRoads(pen: Pen) {
  pen.within(polylines(SHORELINE), paintWays);
}
