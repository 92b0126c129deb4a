import memoize from 'lodash/memoize';

import type { PinStyle } from '@/lib/appearance';
import type { Point } from '@/lib/geometry';

/** A pin's measures in points, from the top left of its box. */
export interface Shape {
  width: number;
  height: number;
  /** The spot that stands on the marker's position. */
  anchor: Point;
  /** The middle of the round part, which carries the glyph and is what a finger aims at. */
  head: Point;
  radius: number;
  rim: number;
  glyphSize: number;
  countSize: number;
  /** Svg paths. */
  outline: string;
  shadow: string;
}

/** At marker size 1. `tail` is how far the anchor lies below the head's middle. */
const MEASURES = {
  pin: { radius: 14.5, rim: 2, tail: 23, glyph: 18 },
  dot: { radius: 8, rim: 2, tail: 0, glyph: 11 },
  icon: { radius: 14, rim: 2, tail: 0, glyph: 19 },
} satisfies Record<PinStyle, object>;

const SELECTED_GROWTH = 1.3;
const COUNT_SIZE = 11;
const SHADOW_DROP = 1.5;

function ellipse({ x, y }: Point, across: number, down = across): string {
  const half = `a${across} ${down} 0 0 1`;
  return `M${x - across} ${y}${half} ${2 * across} 0${half} ${-2 * across} 0z`;
}

/** A circle drawn out to a point below it, along its two tangents. */
function teardrop(head: Point, radius: number, tail: number): string {
  if (tail <= radius) return ellipse(head, radius);
  const down = radius ** 2 / tail;
  const across = Math.sqrt(radius ** 2 - down ** 2);
  const round = `A${radius} ${radius} 0 1 1 ${head.x + across} ${head.y + down}`;
  return `M${head.x - across} ${head.y + down}${round}L${head.x} ${head.y + tail}z`;
}

function measure(style: PinStyle, markerScale: number, selected = false): Shape {
  const scale = markerScale * (selected ? SELECTED_GROWTH : 1);
  const radius = MEASURES[style].radius * scale;
  const tail = Math.round(MEASURES[style].tail * scale);
  const rim = MEASURES[style].rim * Math.sqrt(scale);
  const half = Math.ceil(radius + rim + SHADOW_DROP);
  const head = { x: half, y: half };
  const anchor = { x: half, y: half + tail };
  const cast = teardrop({ x: half, y: half + SHADOW_DROP / 2 }, radius + rim, tail && tail + rim);
  const onGround = tail > 0 ? ellipse({ x: half, y: anchor.y + 1 }, radius / 2.4, radius / 6) : '';
  return {
    width: 2 * half,
    height: Math.max(2 * half, Math.ceil(anchor.y + 2 + radius / 6)),
    anchor,
    head,
    radius,
    rim,
    glyphSize: Math.round(MEASURES[style].glyph * scale),
    countSize: Math.round(COUNT_SIZE * Math.sqrt(scale)),
    outline: teardrop(head, radius, tail),
    shadow: cast + onGround,
  };
}

export const shapeOf = memoize(measure, (...measures) => measures.join());

/** The radius of the ring round a focused or selected pin. */
export const ringRadius = ({ radius }: Shape) => Math.round(radius * 1.25 + 8);

/** How far a selected pin reaches from its position, ring and all. */
export function pinRoom(style: PinStyle, markerScale: number) {
  const shape = shapeOf(style, markerScale, true);
  const reach = ringRadius(shape);
  const tail = shape.anchor.y - shape.head.y;
  return { top: reach + tail, right: reach, bottom: reach - tail / 3, left: reach };
}
