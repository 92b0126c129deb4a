import { CLOSE_UP_ZOOM } from '@/constants/map';
import type { Point } from '@/lib/geometry';

import { clamp, middleOf, type Box } from '../plane';
import type { Camera } from '../types';
import { clampCamera, clampZoom } from './limits';
import { cameraShowing, clearBox, scaleAt, toMap, toScreen, type Stage } from './projection';

/** A wish for the camera, as plain data that can cross to the UI thread or wait for a layout. */
export type Move =
  | { kind: 'centre'; point: Point; zoom?: number }
  | { kind: 'fit'; box: Box; first: Point }
  | { kind: 'reveal'; point: Point }
  | { kind: 'zoom'; levels: number; spot?: Point }
  | { kind: 'pan'; by: Point };

/** Puts a box in the middle of the view, or of its clear part where it would be covered there. */
function centre(box: Box, wantedZoom: number, stage: Stage): Camera {
  'worklet';
  const zoom = clampZoom(wantedZoom, stage);
  const scale = scaleAt(zoom, stage.map);
  const clear = clearBox(stage);
  const place = (length: number, view: number, start: number, end: number) => {
    const isClear = (view - length) / 2 >= start && (view + length) / 2 <= end;
    return isClear ? view / 2 : (start + end) / 2;
  };
  const spot = {
    x: place((box.right - box.left) * scale, stage.width, clear.left, clear.right),
    y: place((box.bottom - box.top) * scale, stage.height, clear.top, clear.bottom),
  };
  return clampCamera(cameraShowing(middleOf(box), spot, zoom, stage), stage);
}

function fit(box: Box, stage: Stage): Camera {
  'worklet';
  const clear = clearBox(stage);
  const scale = Math.min(
    (clear.right - clear.left) / (box.right - box.left),
    (clear.bottom - clear.top) / (box.bottom - box.top),
  );
  return centre(box, Math.min(stage.map.maxZoom + Math.log2(scale), CLOSE_UP_ZOOM), stage);
}

function reveal(point: Point, from: Camera, stage: Stage): Camera {
  'worklet';
  const clear = clearBox(stage);
  const { x, y } = toScreen(point, from, stage);
  const spot = { x: clamp(x, clear.left, clear.right), y: clamp(y, clear.top, clear.bottom) };
  if (spot.x === x && spot.y === y) return from;
  return clampCamera(cameraShowing(point, spot, from.zoom, stage), stage);
}

/** Where a move takes the camera. */
export function aim(move: Move, from: Camera, stage: Stage): Camera {
  'worklet';
  const middle = { x: stage.width / 2, y: stage.height / 2 };
  switch (move.kind) {
    case 'centre': {
      const { x, y } = move.point;
      return centre({ left: x, top: y, right: x, bottom: y }, move.zoom ?? from.zoom, stage);
    }
    case 'fit':
      // Even zoom 0 may not hold the box, whose middle can be empty.
      return reveal(move.first, fit(move.box, stage), stage);
    case 'reveal':
      return reveal(move.point, from, stage);
    case 'zoom': {
      const spot = move.spot ?? middle;
      const zoom = clampZoom(from.zoom + move.levels, stage);
      return clampCamera(cameraShowing(toMap(spot, from, stage), spot, zoom, stage), stage);
    }
    case 'pan': {
      const spot = { x: middle.x - move.by.x, y: middle.y - move.by.y };
      return clampCamera(cameraShowing(from, spot, from.zoom, stage), stage);
    }
  }
}

/** The map fills the view, centred. */
export function overview(stage: Stage): Camera {
  const { map } = stage;
  const scale = Math.max(stage.width / map.width, stage.height / map.height);
  const zoom = map.maxZoom + Math.log2(scale);
  return clampCamera({ x: map.width / 2, y: map.height / 2, zoom }, stage);
}
