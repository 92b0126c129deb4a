import range from 'lodash/range';

import type { Point } from '@/lib/geometry';

import { faded, INK, lit, shaded, SHADOW, STONE, TIMBER } from '../drawing/colour';
import type { Pen } from '../drawing/pen';
import { polylines, ribbon } from '../drawing/shapes';
import { HIGHWAYS, TRAILS } from '../geography/routes';
import { dry } from '../geography/terrain';
import {
  along,
  curveThrough,
  distance,
  type Line,
  line,
  moved,
  reversed,
  towards,
} from '../maths/lines';
import { onFace } from './face';

/** How many steps of a road a bridge takes up on each bank. */
const ABUTMENT = 4;
const DECK = 27;

/** A deck of planks on posts: a footbridge, a jetty or a boardwalk. */
export function paintPlanks(pen: Pen, from: Point, to: Point) {
  const length = distance(from, to);
  const reach = DECK / 2 / length;
  const [east, south] = [(from.y - to.y) * reach, (to.x - from.x) * reach];
  const across = (middle: Point) => [moved(middle, east, south), moved(middle, -east, -south)];
  const deck = ribbon([from, to], () => DECK);
  const posts = curveThrough([from, to], 30).flatMap(across);
  pen.at({ x: 6, y: 9 }, () => pen.fill(deck, SHADOW));
  pen.rod(
    polylines(posts.map((post) => [moved(post, 0, -6), moved(post, 0, 10)])),
    shaded(TIMBER),
    3,
  );
  pen.solid(deck, lit(TIMBER));
  const joints = range(6, length, 6).map((step) => across(towards(from, to, step / length)));
  pen.stroke(polylines(joints), faded(INK, 0.45), 1);
}

function paintStoneBridge(pen: Pen, from: Point, to: Point) {
  onFace(pen, from, to, (span) => {
    const hump = (y: number) => curveThrough(line([0, y, span / 2, y - 16, span, y]));
    const arch = `M${span * 0.2} 26Q${span / 2} -20 ${span * 0.8} 26`;
    pen.fill(arch, '#1E3A5288');
    pen.solid(
      `${polylines([hump(8)])}V26H${span * 0.8}Q${span / 2} -16 ${span * 0.2} 26H0Z`,
      shaded(STONE, 0.18),
    );
    pen.fill([...hump(-12), ...reversed(hump(9))], '#E6D3A6');
    for (const side of [-13, 8]) pen.rod(hump(side), lit(STONE), 5);
  });
}

/** The stretches of a road that lie over water, each from bank to bank. */
function crossings(road: Line): [Point, Point][] {
  const isWet = road.map(({ x, y }) => dry(x, y) < 0);
  const entries = range(road.length).filter((at) => isWet[at] && !isWet[at - 1]);
  return entries.map((entry) => {
    const exit = [...isWet, false].indexOf(false, entry);
    const span = road.slice(entry - ABUTMENT, exit + ABUTMENT);
    return [along(span, 0), along(span, 1)];
  });
}

export function paintBridges(pen: Pen) {
  for (const [from, to] of HIGHWAYS.flatMap(crossings)) {
    // An arch shows only from the side.
    const runsAcross = Math.abs(to.x - from.x) > Math.abs(to.y - from.y);
    (runsAcross ? paintStoneBridge : paintPlanks)(pen, from, to);
  }
  for (const [from, to] of TRAILS.flatMap(crossings)) paintPlanks(pen, from, to);
}
