import minBy from 'lodash/minBy';

import { TOUCH_TARGET } from '@/constants/metrics';
import type { Point } from '@/lib/geometry';

import type { Move } from '../camera/aim';
import { toScreen, type Frame } from '../camera/projection';
import { layoutZoom } from '../camera/region';
import { SAME_SPOT } from '../clusters/crowd';
import { groupPins } from '../clusters/grouping';
import { boxAround, distance, middleOf } from '../plane';
import type { Camera } from '../types';
import { drawnMarks, shapeFor, spacingFor, type Arrangement, type Cast } from './arrange';
import type { Mark } from './marks';

/** The nearest mark whose target holds a spot on the screen. A small pin's target is no smaller. */
export function markAt(spot: Point, camera: Camera, frame: Frame, arrangement: Arrangement) {
  const hits = drawnMarks(arrangement).flatMap((mark) => {
    const { head, anchor, height } = shapeFor(arrangement.cast, mark);
    const position = toScreen(mark, camera, frame);
    const across = spot.x - position.x;
    const down = spot.y - (position.y - anchor.y + head.y);
    const reach = Math.max(head.x, TOUCH_TARGET / 2);
    const hit =
      Math.abs(across) <= reach && down >= -reach && down <= Math.max(reach, height - head.y);
    const away = Math.hypot(across, down);
    return hit ? [{ mark, away, covers: mark.emphasis !== 'plain' && away <= head.x }] : [];
  });
  // A ringed pin may lie over others, which must not take a tap on its head.
  const onTop = hits.filter(({ covers }) => covers);
  const nearest = minBy(onTop.length > 0 ? onTop : hits, 'away')?.mark;
  if (nearest?.emphasis !== 'selected') return nearest;
  // Pins of different kinds never merge, so a second tap is the way to one that lies underneath.
  const isBeneath = (mark: Mark) => mark !== nearest && distance(mark, nearest) < SAME_SPOT;
  return hits.find(({ mark }) => isBeneath(mark))?.mark ?? nearest;
}

/** The move that splits a cluster, a whole level at a time. There is none for pins on one spot. */
export function moveToSplit(mark: Mark, cast: Cast, from: number, limit: number): Move | undefined {
  const { index } = cast.crowd;
  const members = new Set(mark.members);
  const box = boxAround(mark.members.map((n) => ({ x: index.xs[n]!, y: index.ys[n]! })));
  for (let zoom = from; zoom < limit;) {
    zoom = Math.min(zoom + 1, limit);
    const grouping = groupPins(index, (n) => members.has(n), spacingFor(cast, layoutZoom(zoom)));
    if (grouping.countIn(box, 2) > 1) return { kind: 'centre', point: middleOf(box), zoom };
  }
  return undefined;
}
