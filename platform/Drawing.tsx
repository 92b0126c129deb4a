import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Artwork } from './Drawing.types';

/** A small picture that is drawn many times over. Give every copy the same `artwork` object. */
export function Drawing({ artwork: { width, height, paths } }: { artwork: Artwork }) {
  return (
    <Svg width={width} height={height} style={styles.drawing}>
      {paths.map((path, n) => (
        <Path key={n} strokeLinejoin="round" {...path} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute' } });
