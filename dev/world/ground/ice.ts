import { faded, SNOW } from '../drawing/colour';
import type { Pen } from '../drawing/pen';
import { polylines, tapering } from '../drawing/shapes';
import { ice } from '../geography/terrain';
import { contoursOf } from '../maths/contours';
import { crack } from '../maths/lines';
import { randomFor } from '../maths/random';
import { scatter } from '../maths/scatter';

export function paintFrozenLake(pen: Pen) {
  const random = randomFor('ice cracks');
  const deeperThan = contoursOf(ice, 8);
  const sheet = polylines(deeperThan(0));
  pen.fill(sheet, '#7FA9CB');
  pen.within(sheet, () => {
    pen.at({ x: 0, y: 12 }, () => pen.fill(sheet, '#C4E9F3'));
    for (const depth of [36, 80, 125]) pen.fill(polylines(deeperThan(depth)), '#58B2DC3D');
    for (const start of scatter(random, 95, (x, y) => Number(ice(x, y) > 0))) {
      pen.fill(tapering(crack(random, start, 24), 4), faded(SNOW, 0.9));
      pen.stroke(`M${start.x} ${start.y}m20 30l34-22m-14 24l20-13`, faded(SNOW, 0.4), 4);
    }
  });
  pen.stroke(sheet, '#46648A', 2.6);
}
