import { clamp } from '../plane';
import type { Camera } from '../types';
import { clearBox, scaleAt, type Stage } from './projection';

export function clampZoom(zoom: number, stage: Stage): number {
  'worklet';
  return clamp(zoom, 0, stage.zoomLimit);
}

/**
 * On one axis, in points: a map longer than the clear stretch of the view must cover it, and a
 * shorter one lies inside it, as near to the view's middle as it can.
 */
function clampAxis(centre: number, length: number, view: number, start: number, end: number) {
  'worklet';
  const atStart = view / 2 - start;
  const atEnd = length + view / 2 - end;
  return atStart <= atEnd ? clamp(centre, atStart, atEnd) : clamp(length / 2, atEnd, atStart);
}

export function clampCamera(camera: Camera, stage: Stage): Camera {
  'worklet';
  const { map, width, height } = stage;
  const zoom = clampZoom(camera.zoom, stage);
  const scale = scaleAt(zoom, map);
  const clear = clearBox(stage);
  return {
    x: clampAxis(camera.x * scale, map.width * scale, width, clear.left, clear.right) / scale,
    y: clampAxis(camera.y * scale, map.height * scale, height, clear.top, clear.bottom) / scale,
    zoom,
  };
}

/**
 * Clamps one step of a gesture. A sheet that closes can leave the camera out of bounds: it may then
 * stay as far out as it was, so that the map never jumps under a finger.
 */
export function clampStep(from: Camera, to: Camera, stage: Stage): Camera {
  'worklet';
  const before = clampCamera(from, stage);
  const after = clampCamera(to, stage);
  const shrink = 2 ** (before.zoom - after.zoom);
  const ease = (axis: 'x' | 'y') => {
    const slack = (from[axis] - before[axis]) * shrink;
    return clamp(to[axis], after[axis] + Math.min(slack, 0), after[axis] + Math.max(slack, 0));
  };
  return { x: ease('x'), y: ease('y'), zoom: after.zoom };
}
