import { useMemo, useState } from 'react';

import type { Region } from '../camera/region';
import { gatherCrowd, type Emphasis } from '../clusters/crowd';
import { indexPins } from '../clusters/pinIndex';
import { useFoundFlags } from '../clusters/useFoundFlags';
import type { WorldMapProps } from '../types';
import { arrange, type Arrangement, type Cast } from './arrange';
import { extraMark } from './marks';

const NONE: readonly never[] = [];

// The memos are spelt out because each step is costly, and a pan must repeat none of them.
function useCast(props: WorldMapProps): Cast {
  const { extent: map, pins, lookOf, found, hideFound, selectedId } = props;
  const { extraPins = NONE, hiddenCategoryIds = NONE, focusIds = NONE } = props;
  const { pinStyle = 'pin', markerScale = 1, labels = NONE } = props;

  const index = useMemo(() => indexPins(pins, map), [pins, map]);
  const foundFlags = useFoundFlags(index, found);
  const hiddenAsFound = hideFound ? foundFlags : undefined;
  const crowd = useMemo(
    () => gatherCrowd(index, { hiddenCategoryIds, hiddenAsFound, focusIds, selectedId }),
    [index, hiddenCategoryIds, hiddenAsFound, focusIds, selectedId],
  );
  return useMemo(() => {
    const emphasisOf = (id: string): Emphasis =>
      id === selectedId ? 'selected' : focusIds.some((one) => one === id) ? 'focused' : 'plain';
    const extras = extraPins.map((pin) => extraMark(pin, emphasisOf(pin.id), map));
    return { map, labels, crowd, foundFlags, lookOf, extras, pinStyle, markerScale };
  }, [
    map,
    labels,
    crowd,
    foundFlags,
    lookOf,
    extraPins,
    focusIds,
    selectedId,
    pinStyle,
    markerScale,
  ]);
}

export function useArrangement(props: WorldMapProps, region: Region): Arrangement {
  const cast = useCast(props);
  const [last, setLast] = useState(() => arrange(cast, region));
  if (last.cast === cast && last.region === region) return last;
  const next = arrange(cast, region, last);
  setLast(next);
  return next;
}
