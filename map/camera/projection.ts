import type { MapExtent, Point } from '@/lib/geometry';

import type { Box, Size } from '../plane';
import type { Camera, Insets } from '../types';

/** A map, and the size in points of the view that shows it. */
export interface Frame extends Size {
  map: MapExtent;
}

/** A frame with the edges that a pin must be able to get clear of. */
export interface Stage extends Frame {
  insets: Insets;
  zoomLimit: number;
}

/** Points for each map pixel. */
export function scaleAt(zoom: number, map: MapExtent): number {
  'worklet';
  return 2 ** (zoom - map.maxZoom);
}

export function toScreen(point: Point, camera: Camera, frame: Frame): Point {
  'worklet';
  const scale = scaleAt(camera.zoom, frame.map);
  return {
    x: frame.width / 2 + (point.x - camera.x) * scale,
    y: frame.height / 2 + (point.y - camera.y) * scale,
  };
}

export function toMap(spot: Point, camera: Camera, frame: Frame): Point {
  'worklet';
  const scale = scaleAt(camera.zoom, frame.map);
  return {
    x: camera.x + (spot.x - frame.width / 2) / scale,
    y: camera.y + (spot.y - frame.height / 2) / scale,
  };
}

/** The camera that shows a point of the map at a spot on the screen. */
export function cameraShowing(point: Point, spot: Point, zoom: number, frame: Frame): Camera {
  'worklet';
  const scale = scaleAt(zoom, frame.map);
  return {
    x: point.x - (spot.x - frame.width / 2) / scale,
    y: point.y - (spot.y - frame.height / 2) / scale,
    zoom,
  };
}

/** The map pixels in view, and those within `margin` points of it. */
export function visibleBox(camera: Camera, frame: Frame, margin: number): Box {
  'worklet';
  const first = toMap({ x: -margin, y: -margin }, camera, frame);
  const last = toMap({ x: frame.width + margin, y: frame.height + margin }, camera, frame);
  return { left: first.x, top: first.y, right: last.x, bottom: last.y };
}

/** The uncovered part of the view. Where a tall sheet leaves none, it is a sliver above the sheet. */
export function clearBox({ width, height, insets }: Stage): Box {
  'worklet';
  const right = Math.max(width - insets.right, 1);
  const bottom = Math.max(height - insets.bottom, 1);
  return {
    left: Math.min(insets.left, right - 1),
    top: Math.min(insets.top, bottom - 1),
    right,
    bottom,
  };
}

export function sameCamera(a: Camera, b: Camera): boolean {
  'worklet';
  return Math.abs(a.x - b.x) + Math.abs(a.y - b.y) + Math.abs(a.zoom - b.zoom) < 1e-6;
}
