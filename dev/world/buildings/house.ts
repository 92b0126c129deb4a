import range from 'lodash/range';

import {
  DOORWAY,
  faded,
  INK,
  LAMPLIGHT,
  lit,
  shaded,
  SHADOW,
  STONE,
  TIMBER,
} from '../drawing/colour';
import type { Drawing } from '../drawing/figure';
import type { Pen } from '../drawing/pen';
import { polylines, repeated, roundArch, upright } from '../drawing/shapes';
import { moved } from '../maths/lines';
import { masonry, onFace } from './face';

const WALLING = {
  timbered: (length: number, height: number) =>
    `M0 ${-height}H${length}M0-5H${length}` + repeated(0, length, 12, (x) => `M${x} 0V${-height}`),
  logs: (length: number, height: number) =>
    repeated(4, height + 1, 4, (up) => `M0 ${-up}H${length}`),
  stone: (length: number, height: number) => masonry(2, length, height),
};

/** Rows of small panes, or one row of tall ones in a wall that is as high as a hall's. */
function windows(length: number, height: number, lowestSill: number): string {
  if (height > 40) return repeated(11, length - 7, 17, (x) => roundArch(x, -22, 7, height - 30));
  return repeated(lowestSill, height - 8, 15, (up) =>
    repeated(6, length - 4, 12, (x) => upright(x, -up, 4.5, 6)),
  );
}

export interface HouseStyle {
  wall: string;
  roof: string;
  walling: keyof typeof WALLING;
  stilts?: number;
}

interface House extends HouseStyle {
  length?: number;
  width?: number;
  height?: number;
  gable?: 'left' | 'right';
}

export function house(plan: House): Drawing {
  const {
    wall,
    roof,
    walling,
    stilts = 0,
    length = 40,
    width = 28,
    height = 21,
    gable = 'left',
  } = plan;
  const side = gable === 'left' ? 1 : -1;
  const ridge = height + width * 0.66;
  /** A point by its shares of the length and the width from the nearest corner, and its height. */
  const at = (along: number, across: number, up: number) => {
    const [back, aside] = [(along - 0.5) * length, (across - 0.5) * width];
    return { x: (back - aside) * 0.9 * side, y: (back + aside) * -0.42 - up - stilts };
  };
  const [gableWall, longWall] = side > 0 ? [wall, shaded(wall)] : [shaded(wall), wall];
  const slope = side > 0 ? roof : lit(roof, 0.16);

  const dress = (pen: Pen, span: number, lowestSill: number) => {
    pen.stroke(WALLING[walling](span, height), faded(INK, 0.45), 1.1);
    pen.solid(windows(span, height, lowestSill), LAMPLIGHT, INK, 1);
  };

  return (pen) => {
    const ground = [at(0, 0, -stilts), at(1, 0, -stilts), at(1, 1, -stilts), at(0, 1, -stilts)];
    pen.fill(
      ground.map((corner) => moved(corner, 11, 3)),
      SHADOW,
    );
    if (stilts) {
      pen.rod(polylines(ground.map((foot) => [foot, moved(foot, 0, -stilts)])), TIMBER, 2);
    }
    onFace(pen, at(0, 0, 0), at(1, 0, 0), (span) => {
      pen.solid(upright(span / 2, 0, span, height), longWall);
      dress(pen, span, 7);
    });
    onFace(pen, at(0, 0, 0), at(0, 1, 0), (span) => {
      pen.solid(`M0 0V${-height}L${span / 2} ${-ridge}L${span} ${-height}V0Z`, gableWall);
      dress(pen, span, 22);
      pen.fill(roundArch(span / 2, 0, 8, 14) + roundArch(span / 2, -height - 3, 4, 6), DOORWAY);
    });
    const eave = height - 2;
    const [front, back] = [-3 / length, 1 + 3 / length];
    pen.rod([at(front, 0.5, ridge), at(front, 1.08, eave)], shaded(roof, 0.15), 2);
    pen.solid(
      [
        at(front, -0.1, eave),
        at(back, -0.1, eave),
        at(back, 0.5, ridge + 2),
        at(front, 0.5, ridge + 2),
      ],
      slope,
    );
    const courses = range(0.2, 0.9, 6 / width).map((share) =>
      [0, 1].map((along) => at(along, share * 0.6 - 0.1, eave + share * (ridge - eave))),
    );
    pen.stroke(polylines(courses), shaded(roof, 0.28), 1.1, [7, 3]);
    const chimney = at(0.72, 0.4, ridge - 4);
    pen.solid(upright(chimney.x, chimney.y, 6, 12), shaded(STONE, 0.15), INK, 1.3);
  };
}
