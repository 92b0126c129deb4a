import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';

import { mapLettering } from '@/constants/map';
import { space } from '@/constants/metrics';
import type { MapLabel } from '@/lib/schema';

import { labelBox } from '../labels/inView';
import { overlap, type Box } from '../plane';
import type { Mark } from './marks';
import { ringRadius, type Shape } from './shapes';

export const NAME_PADDING = space.sm;
export const WIDEST_NAME = 168;
/** A guess at a letter's width for its height, since text cannot be measured beforehand. */
const LETTER_WIDTH = 0.56;

function nameWidth(name: string): number {
  const letters = name.length * mapLettering.name.fontSize * LETTER_WIDTH;
  return Math.min(Math.ceil(letters) + 2 * NAME_PADDING, WIDEST_NAME);
}

/** How far from the middle of a pin's head its name starts. */
export function nameGap(shape: Shape, emphasis: Mark['emphasis']): number {
  return emphasis === 'plain' ? shape.width / 2 : ringRadius(shape) + space.hair;
}

/** Names each single pin whose name would cover no pin, label or name. Ringed pins go first. */
export function withNames(
  marks: Mark[],
  labels: readonly MapLabel[],
  scale: number,
  shapeFor: (mark: Mark) => Shape,
): Mark[] {
  const placed = marks.map((mark) => {
    const shape = shapeFor(mark);
    const gap = nameGap(shape, mark.emphasis);
    const x = mark.x * scale;
    const y = mark.y * scale - shape.anchor.y + shape.head.y;
    const bottom = Math.max(y + shape.radius, mark.y * scale);
    return { mark, y, box: { left: x - gap, top: y - gap, right: x + gap, bottom } };
  });
  const labelled = labels.map((label) => mapValues(labelBox(label, scale), (edge) => edge * scale));
  const taken: Box[] = [...placed.map(({ box }) => box), ...labelled];

  function claim(left: number, width: number, y: number): boolean {
    const half = mapLettering.name.lineHeight / 2;
    const wanted: Box = { left, top: y - half, right: left + width, bottom: y + half };
    const free = !taken.some((box) => overlap(box, wanted));
    if (free) taken.push(wanted);
    return free;
  }

  return sortBy(placed, ({ mark }) => mark.emphasis === 'plain').map(({ mark, y, box }) => {
    if (mark.count > 1 || !mark.name) return mark;
    const width = nameWidth(mark.name);
    if (claim(box.right + 1, width, y)) return { ...mark, nameSide: 'right' };
    return claim(box.left - 1 - width, width, y) ? { ...mark, nameSide: 'left' } : mark;
  });
}
