import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space } from '@/constants/metrics';

import { Icon } from './Icon';
import { usePicture } from './pictureSource';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';

const USUAL_SHAPE = 16 / 9;

interface Props {
  imageKey: string;
  label: string;
  /** Width over height. With it the picture is cropped to fit; without, it keeps its own shape. */
  shape?: number;
}

/** A picture from the content host, as wide as its parent. */
export function Picture({ imageKey, label, shape }: Props) {
  const { colours } = useTheme();
  const { uri, failed, onError } = usePicture(imageKey);
  const [ownShape, setOwnShape] = useState(USUAL_SHAPE);
  return (
    <View
      style={[styles.frame, { aspectRatio: shape ?? ownShape, backgroundColor: colours.raised }]}
    >
      {uri ? (
        <Image
          accessible
          accessibilityLabel={label}
          source={uri}
          cachePolicy="memory"
          onLoad={({ source }) => setOwnShape(source.width / source.height || USUAL_SHAPE)}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="image-outline" size="lg" tone="muted" />
      )}
      {failed && (
        <Text variant="caption" tone="muted" centred>
          Picture not available
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: corner.lg,
    overflow: 'hidden',
  },
});
