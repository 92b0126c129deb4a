import { useImperativeHandle, type Ref } from 'react';

import type { Move } from './camera/aim';
import type { Stage } from './camera/projection';
import type { Rig } from './camera/rig';
import type { Surface } from './gestures/types';
import { usePresses } from './gestures/usePresses';
import { PlaceLabels } from './labels/PlaceLabels';
import { PinLayer } from './pins/PinLayer';
import { useArrangement } from './pins/useArrangement';
import { TileLayer } from './tiles/TileLayer';
import { useTiles } from './tiles/useTiles';
import type { WorldMapProps } from './types';
import { useSurroundings } from './useSurroundings';

interface Props extends WorldMapProps {
  /** Is given the function that answers a press. */
  answerRef: Ref<Surface['onPress']>;
  rig: Rig;
  stage: Stage;
  move(wish: Move): void;
}

/** All that is drawn round the camera, in map pixels. */
export function Scene({ answerRef, ...props }: Props) {
  const { rig, stage, extent, pictures } = props;
  const { tileSet, shown } = useTiles(rig, pictures);
  const region = useSurroundings(rig, stage, tileSet.show);
  const arrangement = useArrangement(props, region);
  const { pinStyle, markerScale } = arrangement.cast;
  const { onPress, onActivate, onReach } = usePresses(props, arrangement);
  useImperativeHandle(answerRef, () => onPress, [onPress]);
  const zooms = { zoom: rig.zoom, maxZoom: extent.maxZoom };
  const forPins = { ...zooms, pinStyle, markerScale, onActivate, onReach };

  return (
    <>
      <TileLayer map={extent} tileSet={tileSet} shown={shown} />
      <PlaceLabels labels={arrangement.labels} {...zooms} />
      <PinLayer rows={arrangement.rows} {...forPins} />
      <PinLayer rows={arrangement.focusedRows} {...forPins} />
    </>
  );
}
