import { useIsFocused } from '@react-navigation/native';
import type { RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, RoundButton, useSurface, useToastClearance } from '@/components/ui';
import { CONTROL_HEIGHT, corner, space, stroke } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { clampToMap, type Point } from '@/lib/geometry';
import type { WorldMapHandle } from '@/map/types';

interface Props {
  map: RefObject<WorldMapHandle | null>;
  bottom: number;
  onDropPin: (point: Point) => void;
}

/** A button for each gesture that a player may not know, or be able to make. */
export function SideButtons({ map, bottom, onDropPin }: Props) {
  const extent = useCatalog().map;
  const surface = useSurface('floating');
  useToastClearance(useIsFocused(), { bottom, right: CONTROL_HEIGHT + space.sm });
  return (
    <View style={[styles.side, layout.seeThrough, { bottom }]}>
      <RoundButton
        icon={{ glyph: 'map-marker-plus-outline' }}
        label="Drop a pin"
        onPress={() => map.current && onDropPin(clampToMap(map.current.camera(), extent))}
      />
      <View style={[styles.zoom, surface]}>
        <RoundButton
          kind="bare"
          icon="add"
          label="Zoom in"
          onPress={() => map.current?.zoomBy(1)}
        />
        <RoundButton
          kind="bare"
          icon="remove"
          label="Zoom out"
          onPress={() => map.current?.zoomBy(-1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  side: { position: 'absolute', right: space.lg, marginBottom: space.sm, gap: space.sm },
  zoom: { padding: stroke.thin, borderRadius: corner.pill },
});
