import range from 'lodash/range';

import { BANNER, faded } from '../drawing/colour';
import type { Pen } from '../drawing/pen';
import { ellipse } from '../drawing/shapes';
import { TURN } from '../maths/numbers';

const CENTRE = { x: 5580, y: 7620 };
const GILT = '#F3DFA8';
const NAVY = '#173E58';

function eachBearing(pen: Pen, count: number, draw: (index: number) => void) {
  for (const index of range(count)) pen.turned((index / count) * TURN, () => draw(index));
}

/** The compass rose, with rhumb lines that fade before they reach the map's edge. */
export function paintCompass(pen: Pen) {
  const point = (length: number, colour: string) => {
    const half = length * 0.13;
    pen.solid(`M0 0L${-half} ${-half}L0 ${-length}Z`, colour, GILT, 2.5);
    pen.solid(`M0 0L${half} ${-half}L0 ${-length}Z`, NAVY, GILT, 2.5);
  };
  pen.at(CENTRE, () => {
    eachBearing(pen, 32, () =>
      pen.stroke('M0-250V-540', pen.gradient(-540, -250, [faded(GILT, 0), faded(GILT, 0.4)]), 2.5),
    );
    pen.solid(ellipse(0, 0, 240), faded(NAVY, 0.35), GILT, 5);
    pen.stroke(ellipse(0, 0, 212) + ellipse(0, 0, 120), GILT, 2.5);
    eachBearing(pen, 64, (index) => pen.stroke('M0-214V-238', GILT, index % 2 ? 2 : 5));
    eachBearing(pen, 16, () => point(170, GILT));
    eachBearing(pen, 8, () => point(235, GILT));
    eachBearing(pen, 4, (index) => point(350, index === 0 ? BANNER : GILT));
    pen.solid(ellipse(0, 0, 17), BANNER, GILT, 5);
  });
}
