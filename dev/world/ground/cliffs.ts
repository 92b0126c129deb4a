import range from 'lodash/range';

import type { Point } from '@/lib/geometry';

import { faded, FOAM, INK, lit, shaded } from '../drawing/colour';
import type { Pen } from '../drawing/pen';
import type { RegionId } from '../geography/gazetteer';
import { regionAt } from '../geography/regions';
import { SHORELINE, WATERLINE } from '../geography/shoreline';
import { along, distance, type Line, reversed, towards } from '../maths/lines';
import { randomFor } from '../maths/random';

const ROCK: Record<RegionId, string> = {
  rimefell: '#A9C6DC',
  blackpine: '#8F8C7E',
  cairnmoor: '#A89A8E',
  hallow: '#A88B5C',
  russetwood: '#BC8455',
  fen: '#6E6540',
  hearthmead: '#D9C79E',
  cinderhorn: '#5E5158',
  saltwrack: '#E4CFA4',
};

export const rockAt = (point: Point) => ROCK[regionAt(point)];

/** How many steps of the shoreline make one facet of rock. */
const FACET = 4;

const random = randomFor('cliff faces');

/** The banks and cliffs. The land, painted next, hides those that face north. */
export function paintCliffs(pen: Pen) {
  for (const ring of WATERLINE) pen.stroke(ring, faded(FOAM, 0.55), 11);
  SHORELINE.forEach((ring, index) => {
    const foot = WATERLINE[index] ?? ring;
    pen.stroke(foot, faded(INK, 0.7), 3);
    for (const at of range(0, ring.length - 1, FACET)) {
      paintFacet(pen, ring.slice(at, at + FACET + 1), foot.slice(at, at + FACET + 1));
    }
  });
}

function paintFacet(pen: Pen, top: Line, foot: Line) {
  const [start, end] = [along(top, 0), along(top, 1)];
  const facesNorth = end.x < start.x - FACET;
  if (facesNorth) return;
  const light = (end.y - start.y) / (distance(start, end) + 1) + random.spread(0.3);
  const rock = rockAt(start);
  const colour = light > 0.3 ? lit(rock, (light - 0.3) * 0.3) : shaded(rock, (0.3 - light) * 0.36);
  pen.solid([...top, ...reversed(foot)], colour, colour, 0.8);

  const base = along(foot, 0);
  if (base.y - start.y < 16) return;
  const ledge = random.between(0.3, 0.9);
  const crack = [start, towards(start, base, ledge), towards(end, along(foot, 1), ledge)];
  pen.stroke(crack.slice(0, random.pick([2, 2, 3])), faded(INK, 0.4), 1.4);
}
