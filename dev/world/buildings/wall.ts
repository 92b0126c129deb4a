import range from 'lodash/range';

import type { Point } from '@/lib/geometry';

import { faded, INK, lit, shaded, SHADOW, STONE } from '../drawing/colour';
import { type Figure, stand } from '../drawing/figure';
import { pointedArch, repeated } from '../drawing/shapes';
import { distance, moved, towards } from '../maths/lines';
import { lerp } from '../maths/numbers';
import type { Random } from '../maths/random';
import { masonry, onFace } from './face';

/** A wall as seen square on, for any length. Shapes inside it are openings. */
export type Elevation = (length: number) => string;

export function wall(
  from: Point,
  to: Point,
  elevation: Elevation,
  stone = STONE,
  thickness = 7,
): Figure {
  const middle = towards(from, to, 0.5);
  const [start, end] = [moved(from, -middle.x, -middle.y), moved(to, -middle.x, -middle.y)];
  const facesSun = end.x * end.y >= 0;
  const outline = elevation(distance(from, to));
  const top = lit(stone, 0.4);
  const behind = (depth: number) => ({ x: depth * (facesSun ? 0.8 : -0.8), y: depth * -0.6 });
  return stand(
    (pen) => {
      const layer = (depth: number, draw: (length: number) => void) =>
        pen.at(behind(depth), () => onFace(pen, start, end, draw));
      pen.stroke([moved(start, 6, 2), moved(end, 6, 2)], SHADOW, 12);
      layer(thickness, () => pen.stroke(outline, INK, 3.2));
      for (const depth of range(thickness, 0)) {
        layer(depth, () => pen.fill(outline, facesSun ? shaded(stone, 0.25) : top));
      }
      layer(0, (length) => {
        pen.solid(outline, facesSun ? stone : shaded(stone, 0.24));
        pen.within(outline, () => pen.stroke(masonry(0, length, 300), faded(INK, 0.3), 1.1));
      });
    },
    middle.x,
    middle.y,
  );
}

/** Up one end of a wall, along its toothed top and down the other end. */
function parapet(length: number, height: number): string {
  const teeth = Math.round(length / 15);
  const half = length / teeth / 2;
  return `M0 0V${-height}${`v-6h${half}v6h${half}`.repeat(teeth)}V0`;
}

export const crenellated =
  (height: number): Elevation =>
  (length) =>
    `${parapet(length, height)}Z`;

export const gated =
  (height: number): Elevation =>
  (length) => {
    const half = height * 0.32;
    const gateway = `H${length / 2 + half}v${-height / 2}a${half} ${half} 0 0 0 ${-half * 2} 0V0`;
    return `${parapet(length, height)}${gateway}Z`;
  };

/** A wall whose top has crumbled in steps from one height to another. */
export const crumbling =
  (random: Random, first: number, last: number): Elevation =>
  (length) => {
    const heightAt = (x: number) => lerp(first, last, x / length);
    const steps = repeated(0, length, 11, (x) => `H${x}V${-heightAt(x) - random.between(0, 11)}`);
    const arches = repeated(19, length - 14, 32, (x) =>
      heightAt(x) > 36 ? pointedArch(x, 0, 17, Math.min(heightAt(x) - 14, 62)) : '',
    );
    return `M0 0${steps}H${length}V0Z${arches}`;
  };
