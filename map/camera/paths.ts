import type { Point } from '@/lib/geometry';

import { clamp, distance } from '../plane';
import type { Camera } from '../types';
import { clampCamera } from './limits';
import { scaleAt, type Frame, type Stage } from './projection';

/** Where the camera is at each millisecond of an animation. */
export interface Path {
  duration: number;
  at(elapsed: number): Camera;
}

const FLIGHT_MS = { least: 260, perLevel: 110, perScreen: 160, most: 1000 };
/** A glide loses 63% of its speed in this time. */
const GLIDE_DECAY_MS = 340;
/** In points a millisecond. */
const STOPPED_SPEED = 0.03;

/**
 * A zoom holds one spot of the screen still all the way. A jump of more than a screen pulls back
 * in the middle, so that the player sees where it leads.
 */
export function flight(from: Camera, to: Camera, frame: Frame): Path {
  'worklet';
  const levels = to.zoom - from.zoom;
  const widest = scaleAt(Math.min(from.zoom, to.zoom), frame.map);
  const screens = (distance(from, to) * widest) / Math.max(frame.width, frame.height);
  const pullBack = clamp(Math.log2(screens), 0, Math.min(from.zoom, to.zoom));
  const effort =
    FLIGHT_MS.perLevel * (Math.abs(levels) + 2 * pullBack) + FLIGHT_MS.perScreen * screens;
  const duration = clamp(FLIGHT_MS.least / 2 + effort, FLIGHT_MS.least, FLIGHT_MS.most);

  const at = (elapsed: number) => {
    if (elapsed >= duration) return to;
    const time = elapsed / duration;
    const eased = pullBack > 0 ? time * time * (3 - 2 * time) : 1 - (1 - time) ** 3;
    const way = Math.abs(levels) < 1e-6 ? eased : (1 - 2 ** (-levels * eased)) / (1 - 2 ** -levels);
    return {
      x: from.x + (to.x - from.x) * way,
      y: from.y + (to.y - from.y) * way,
      zoom: from.zoom + levels * eased - pullBack * 4 * eased * (1 - eased),
    };
  };
  return { duration, at };
}

/** The coast after a fling, whose velocity is in points a second. Each axis stops at its bound. */
export function glide(from: Camera, velocity: Point, stage: Stage): Path {
  'worklet';
  const reach = GLIDE_DECAY_MS / 1000 / scaleAt(from.zoom, stage.map);
  const at = (elapsed: number) => {
    const way = reach * (1 - Math.exp(-elapsed / GLIDE_DECAY_MS));
    const { x, y, zoom } = from;
    return clampCamera({ x: x - velocity.x * way, y: y - velocity.y * way, zoom }, stage);
  };

  const speed = Math.hypot(velocity.x, velocity.y) / 1000;
  const end = at(GLIDE_DECAY_MS * Math.log(Math.max(1, speed / STOPPED_SPEED)));
  const shareUsed = (axis: 'x' | 'y') =>
    Math.abs(velocity[axis]) < 1 ? 0 : (from[axis] - end[axis]) / (velocity[axis] * reach);
  const duration = -GLIDE_DECAY_MS * Math.log(1 - Math.max(shareUsed('x'), shareUsed('y'), 0));
  return { duration, at };
}
