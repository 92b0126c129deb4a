import type { Point } from '../geometry';
import type { Marker } from '../schema';

type IsFound = (markerId: string) => boolean;

function nearest(markers: readonly Marker[], to: Point, accept: (marker: Marker) => boolean) {
  let best: Marker | undefined;
  let least = Infinity;
  for (const marker of markers) {
    const squared = (marker.x - to.x) ** 2 + (marker.y - to.y) ** 2;
    if (squared < least && accept(marker)) [best, least] = [marker, squared];
  }
  return best;
}

/** The nearest marker that is not found or, when all are, the nearest. */
export function nearestWorthVisiting(markers: readonly Marker[], to: Point, isFound: IsFound) {
  return nearest(markers, to, ({ id }) => !isFound(id)) ?? nearest(markers, to, () => true);
}

/**
 * The next stop of a walk outward from its first. Measured from the last stop instead, the walk
 * would wander off and leave near ones behind.
 */
export function nextStop(markers: readonly Marker[], walked: readonly Marker[], isFound: IsFound) {
  const [origin] = walked;
  const visited = new Set(walked.map(({ id }) => id));
  return origin && nearest(markers, origin, ({ id }) => !visited.has(id) && !isFound(id));
}
