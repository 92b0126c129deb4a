import type { Point } from '@/lib/geometry';

import { house } from '../buildings/house';
import { well } from '../buildings/props';
import { faded, lit, shaded } from '../drawing/colour';
import { around, type Figure, stand } from '../drawing/figure';
import type { Pen } from '../drawing/pen';
import { ellipse, repeated } from '../drawing/shapes';
import { PLACES } from '../geography/gazetteer';
import { offshore } from '../geography/shoreline';
import { toRoad } from '../geography/terrain';
import { closed, curveThrough, type Disc, moved, oval } from '../maths/lines';
import { TURN } from '../maths/numbers';
import { type Random, randomFor } from '../maths/random';
import { type Town, TOWNS } from './towns';

/** How flat a circle on the ground looks. */
const SLANT = 0.76;
const ATTEMPTS = 900;

function somewhereIn(random: Random, { x, y, radius }: Disc): Point {
  const [angle, out] = [random.between(0, TURN), Math.sqrt(random.next()) * radius];
  return { x: x + Math.cos(angle) * out, y: y + Math.sin(angle) * out * SLANT };
}

const crowds = (a: Point, b: Point) => Math.hypot(a.x - b.x, (a.y - b.y) * 1.35) < 60;

/** Puts up a town's sights, and then a house wherever there is dry ground off the road. */
export function settle({ id, roofs, sights, ...style }: Town): Figure[] {
  const random = randomFor(id);
  const place = PLACES[id];
  const built = around(place, sights);
  for (let attempt = 0; attempt < ATTEMPTS; attempt++) {
    const plot = somewhereIn(random, place);
    const { x, y } = plot;
    const isFlooded = offshore(x, y) > -30 && !style.stilts;
    if (isFlooded || toRoad(x, y - 8) < 34) continue;
    if ([place, ...built].some((other) => crowds(plot, other))) continue;
    const home = house({
      ...style,
      roof: random.pick(roofs),
      length: random.pick([36, 36, 48]),
      height: random.pick([21, 21, 34]),
      gable: random.pick(['left', 'right']),
    });
    built.push(stand(home, x, y));
  }
  return built;
}

export function paintPaving(pen: Pen) {
  const random = randomFor('paving');
  for (const { id, paving } of TOWNS) {
    const place = PLACES[id];
    for (const reach of [place.radius * 1.2, place.radius * 1.05]) {
      const edge = oval(place.x, place.y, reach, reach * SLANT).map((point) =>
        moved(point, random.spread(14), random.spread(12)),
      );
      pen.fill(curveThrough(closed(edge)), faded(paving, 0.6));
    }
    const cobbles = repeated(0, place.radius, 1, () => {
      const { x, y } = somewhereIn(random, place);
      return `M${x} ${y}h4m3 4h3`;
    });
    pen.stroke(cobbles, shaded(paving, 0.14), 2.6);
  }
}

/** A flagged square where a town's roads meet. */
export function paintSquares(pen: Pen) {
  for (const { id, paving, stilts } of TOWNS) {
    if (stilts) continue;
    const { x, y } = PLACES[id];
    const joints = shaded(paving, 0.3);
    pen.solid(ellipse(x, y, 46, 46 * SLANT), lit(paving), joints, 2.4);
    pen.stroke(
      repeated(18, 44, 10, (ring) => ellipse(x, y, ring, ring * SLANT)),
      faded(joints, 0.5),
      3,
      [5, 7],
    );
    pen.at({ x, y: y + 4 }, well);
  }
}
