import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { wash } from '@/constants/colour';
import { wellSize } from '@/constants/metrics';

import { Glyph } from './Glyph';
import { usePicture } from './pictureSource';
import { useTheme } from './ThemeProvider';

interface Props {
  /** A MaterialCommunityIcons name. It also stands in for a picture that is missing. */
  glyph?: string;
  /** Defaults to the accent. */
  colour?: string;
  imageKey?: string;
  size?: keyof typeof wellSize;
}

/** An icon or a small picture on a wash of its hue. */
export function Well({ glyph, colour, imageKey, size = 'md' }: Props) {
  const { colours, scheme, washOf, graphicOf } = useTheme();
  const side = wellSize[size];
  const hue = colour ?? colours.accent;
  const ground = scheme === 'dark' ? wash(hue, colours.card, 0.22) : washOf(hue);
  const icon = <Glyph name={glyph} size={side * 0.58} colour={graphicOf(hue, ground)} />;
  return (
    <View
      aria-hidden
      style={[
        styles.well,
        { width: side, height: side, borderRadius: side * 0.28, backgroundColor: ground },
      ]}
    >
      {imageKey ? <WellPicture imageKey={imageKey} fallback={icon} /> : icon}
    </View>
  );
}

function WellPicture({ imageKey, fallback }: { imageKey: string; fallback: ReactNode }) {
  const { uri, onError } = usePicture(imageKey);
  if (!uri) return fallback;
  return (
    <Image
      alt=""
      accessibilityLabel=""
      source={uri}
      recyclingKey={imageKey}
      contentFit="contain"
      cachePolicy="memory"
      onError={onError}
      style={styles.picture}
    />
  );
}

const styles = StyleSheet.create({
  well: { alignItems: 'center', justifyContent: 'center' },
  picture: { width: '80%', height: '80%' },
});
