import type { Box } from '../plane';
import type { Camera } from '../types';
import { scaleAt, visibleBox, type Frame } from './projection';

/** The map pixels whose pins and labels are mounted, and the zoom that they are laid out for. */
export interface Region extends Box {
  zoom: number;
}

const ZOOM_STEP = 0.25;
/** In points: the region moves by whole cells, and reaches a margin past the view. */
const CELL = 96;
const MARGIN = 28;

/** Rounded down, so that pins are never closer together than they were laid out to be. */
export function layoutZoom(zoom: number): number {
  'worklet';
  return Math.floor(zoom / ZOOM_STEP + 1e-6) * ZOOM_STEP;
}

export function regionOf(camera: Camera, frame: Frame): Region {
  'worklet';
  const zoom = layoutZoom(camera.zoom);
  const cell = CELL / scaleAt(zoom, frame.map);
  const { left, top, right, bottom } = visibleBox(camera, frame, MARGIN);
  return {
    zoom,
    left: Math.floor(left / cell) * cell,
    top: Math.floor(top / cell) * cell,
    right: Math.ceil(right / cell) * cell,
    bottom: Math.ceil(bottom / cell) * cell,
  };
}
