import type { Point } from '@/lib/geometry';

import { distance, encloses, type Box } from '../plane';
import type { Camera } from '../types';
import { scaleAt, visibleBox, type Frame } from './projection';

/** The map pixels whose pins and labels are mounted, and the zoom that they are laid out for. */
export interface Region extends Box {
  zoom: number;
  /** Where the camera was when it was made. */
  centre: Point;
}

const ZOOM_STEP = 0.25;
/** In points: how far outside the view a pin can stand and still be seen. */
const MARGIN = 24;
/** How much further a region reaches: on every side, and in the direction of a pan. */
const SLACK = 16;
const AHEAD = 128;

/** Rounded down, so that pins are never closer together than they were laid out to be. */
export function layoutZoom(zoom: number): number {
  'worklet';
  return Math.floor(zoom / ZOOM_STEP + 1e-6) * ZOOM_STEP;
}

/** The region for a camera, which is `last` itself for as long as that covers the view. */
export function regionOf(camera: Camera, frame: Frame, last?: Region): Region {
  'worklet';
  const zoom = layoutZoom(camera.zoom);
  if (last?.zoom === zoom && encloses(last, visibleBox(camera, frame, MARGIN))) return last;
  const around = visibleBox(camera, frame, MARGIN + SLACK);
  if (last?.zoom !== zoom) return { ...around, zoom, centre: camera };

  const reach = AHEAD / scaleAt(camera.zoom, frame.map) / (distance(camera, last.centre) || 1);
  const across = (camera.x - last.centre.x) * reach;
  const down = (camera.y - last.centre.y) * reach;
  return {
    left: around.left + Math.min(across, 0),
    top: around.top + Math.min(down, 0),
    right: around.right + Math.max(across, 0),
    bottom: around.bottom + Math.max(down, 0),
    zoom,
    centre: camera,
  };
}
