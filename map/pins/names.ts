import sortBy from 'lodash/sortBy';

import { mapLettering } from '@/constants/map';
import { space } from '@/constants/metrics';

import type { PlacedLabel } from '../labels/placement';
import { overlap, type Box } from '../plane';
import type { Mark } from './marks';
import { ringRadius, type Shape } from './shapes';

export const NAME_PADDING = space.sm;
export const WIDEST_NAME = 168;
/** Of the font's size. Text cannot be measured before it is drawn. */
const LETTER_WIDTH = 0.56;

/** The map pixels that a mark covers. */
interface Footprint extends Box {
  mark: Mark;
  headY: number;
}

/** How far a pin reaches from the middle of its head, which is where its name starts. */
export function headReach(shape: Shape, emphasis: Mark['emphasis']): number {
  return emphasis === 'plain' ? shape.width / 2 : ringRadius(shape) + space.hair;
}

export function footprintOf(mark: Mark, shape: Shape, scale: number): Footprint {
  const reach = headReach(shape, mark.emphasis) / scale;
  const headY = mark.y - (shape.anchor.y - shape.head.y) / scale;
  const bottom = Math.max(headY + reach, mark.y);
  return { mark, headY, left: mark.x - reach, top: headY - reach, right: mark.x + reach, bottom };
}

function nameBoxes({ mark, headY, left, right }: Footprint, scale: number) {
  const { fontSize, lineHeight } = mapLettering.name;
  const letters = mark.name.length * fontSize * LETTER_WIDTH;
  const width = Math.min(letters + 2 * NAME_PADDING, WIDEST_NAME) / scale;
  const [top, bottom] = [headY - lineHeight / 2 / scale, headY + lineHeight / 2 / scale];
  return {
    right: { left: right, top, right: right + width, bottom },
    left: { left: left - width, top, right: left, bottom },
  };
}

/** Names each single pin whose name would cover no pin, label or name. Ringed pins go first. */
export function withNames(footprints: Footprint[], labels: PlacedLabel[], scale: number): Mark[] {
  const taken = [...footprints, ...labels.map(({ box }) => box)];
  const alreadyWritten = new Set(['', ...labels.map(({ label }) => label.text)]);
  return sortBy(footprints, ({ mark }) => mark.emphasis === 'plain').map((footprint) => {
    const { mark } = footprint;
    if (mark.count > 1 || alreadyWritten.has(mark.name)) return mark;
    const boxes = nameBoxes(footprint, scale);
    const sides = ['right', 'left'] as const;
    const nameSide = sides.find((side) => !taken.some((box) => overlap(box, boxes[side])));
    if (nameSide) taken.push(boxes[nameSide]);
    return nameSide ? { ...mark, nameSide } : mark;
  });
}
