import type { Point } from '@/lib/geometry';

import { clampStep, clampZoom } from '../camera/limits';
import { cameraShowing, toMap, type Stage } from '../camera/projection';
import { distance } from '../plane';
import type { Camera } from '../types';

/** How far a one-handed zoom drags for each level, in points. */
const DRAG_PER_LEVEL = 120;

export function centreOf(fingers: readonly Point[]): Point {
  'worklet';
  return {
    x: fingers.reduce((sum, { x }) => sum + x, 0) / fingers.length,
    y: fingers.reduce((sum, { y }) => sum + y, 0) / fingers.length,
  };
}

function spreadOf(fingers: readonly Point[]): number {
  'worklet';
  const centre = centreOf(fingers);
  const spread = fingers.reduce((sum, finger) => sum + distance(finger, centre), 0);
  return Math.max(spread, 1);
}

function carry(camera: Camera, from: Point, to: Point, levels: number, stage: Stage): Camera {
  'worklet';
  const zoom = clampZoom(camera.zoom + levels, stage);
  return clampStep(camera, cameraShowing(toMap(from, camera, stage), to, zoom, stage), stage);
}

/** Pan and pinch in one: what lay between the fingers before lies between them after. */
export function followFingers(camera: Camera, before: Point[], after: Point[], stage: Stage) {
  'worklet';
  const levels = Math.log2(spreadOf(after) / spreadOf(before));
  return carry(camera, centreOf(before), centreOf(after), levels, stage);
}

/** Dragging down from a double tap zooms in on it, and dragging up zooms out. */
export function zoomByDrag(camera: Camera, spot: Point, dragged: number, stage: Stage) {
  'worklet';
  return carry(camera, spot, spot, dragged / DRAG_PER_LEVEL, stage);
}
