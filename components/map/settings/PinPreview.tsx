import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { usePictureSource } from '@/components/ui';
import { corner, wellSize } from '@/constants/metrics';
import { PARCHMENT } from '@/constants/theme';
import { useCatalog } from '@/hooks/useCatalog';
import type { PinStyle } from '@/lib/appearance';
import { OWN_PINS } from '@/lib/places/ownPins';
import { PinFigure } from '@/map/pins/PinFigure';

/** A single pin, a cluster and a found one, over a piece of the real map. */
export function PinPreview({ pinStyle, scale }: { pinStyle: PinStyle; scale: number }) {
  const [single = OWN_PINS, cluster = single, found = single] = useCatalog().markerCategories();
  const ground = usePictureSource().peek({ z: 0, x: 0, y: 0 });
  const chosen = { pinStyle, markerScale: scale };
  return (
    <View aria-hidden testID="pin-preview" style={styles.preview}>
      <Image alt="" accessibilityLabel="" source={ground} style={styles.ground} />
      <PinFigure {...chosen} colour={single.colour} icon={single.icon} />
      <PinFigure {...chosen} colour={cluster.colour} icon={cluster.icon} count={12} />
      <PinFigure {...chosen} colour={found.colour} icon={found.icon} found />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: wellSize.hero,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    borderRadius: corner.lg,
    backgroundColor: PARCHMENT,
    overflow: 'hidden',
  },
  ground: { position: 'absolute', inset: 0, opacity: 0.6 },
});
