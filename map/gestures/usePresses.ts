import { useEffect, useRef } from 'react';

import type { Move } from '../camera/aim';
import { toMap, type Stage } from '../camera/projection';
import type { Rig } from '../camera/rig';
import { drawnMarks, type Arrangement } from '../pins/arrange';
import type { Mark } from '../pins/marks';
import { markAt, moveToSplit } from '../pins/pressing';
import { contains } from '../plane';
import type { WorldMapProps } from '../types';
import { useStableCallback } from '../useStableCallback';
import { DOUBLE_TAP_MS } from './touch';
import type { Press } from './types';

type Listeners = Pick<WorldMapProps, 'onPinPress' | 'onStackPress' | 'onMapPress' | 'onLongPress'>;

interface Options extends Listeners {
  rig: Rig;
  stage: Stage;
  move(wish: Move): void;
}

/** What a press means, given what is drawn. The returned functions keep their identity. */
export function usePresses(options: Options, arrangement: Arrangement) {
  const { rig, stage, move, onPinPress, onStackPress, onLongPress } = options;
  const { cast } = arrangement;
  const onMapPress = useStableCallback(options.onMapPress);
  const loneTap = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(loneTap.current), []);

  function pressMark(mark: Mark) {
    const { x, y, count } = mark;
    const { zoom } = rig.camera.get();
    const isExtra = mark.members.length === 0;
    if (count === 1 || (isExtra && zoom >= stage.zoomLimit)) return onPinPress?.(mark.id);
    if (isExtra) return move({ kind: 'centre', point: { x, y }, zoom: zoom + 1 });
    const split = moveToSplit(mark, cast, zoom, stage.zoomLimit);
    if (split) move(split);
    else onStackPress?.(mark.members.map((n) => cast.crowd.index.pin(n).id));
  }

  const onPress = useStableCallback(({ kind, spot, camera }: Press) => {
    clearTimeout(loneTap.current);
    const point = toMap(spot, camera, stage);
    const wholeMap = { left: 0, top: 0, right: stage.map.width, bottom: stage.map.height };
    if (kind === 'long' && contains(wholeMap, point)) onLongPress?.(point);
    if (kind !== 'tap') return;
    const mark = markAt(spot, camera, stage, arrangement);
    if (mark) pressMark(mark);
    else loneTap.current = setTimeout(onMapPress, DOUBLE_TAP_MS, point);
  });

  const seated = (id: string) => drawnMarks(arrangement).find((mark) => mark.id === id);
  const onActivate = useStableCallback((id: string) => {
    const mark = seated(id);
    if (mark) pressMark(mark);
  });
  const onReach = useStableCallback((id: string) => {
    const mark = seated(id);
    if (mark) move({ kind: 'reveal', point: { x: mark.x, y: mark.y } });
  });
  return { onPress, onActivate, onReach };
}
