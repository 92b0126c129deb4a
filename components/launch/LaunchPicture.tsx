import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  Image,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';

import { useTheme } from '@/components/ui';
import { stroke } from '@/constants/metrics';
import { scenery } from '@/constants/scenery';

import { drawLandscape, HALF_WIDTH, HEIGHT, SUMMIT } from './landscape';

const MARK = 140;
const HALOS = [150, 118, 88];
const BEHIND_THE_TRAIL = [
  'farRange',
  'rock',
  'snow',
  'rockShade',
  'farWoods',
  'woods',
  'meadow',
] as const;

/** A trail up a wooded hill to Wildmark's mark. It takes the height that the words leave. */
export function LaunchPicture() {
  const { scheme, colours } = useTheme();
  const [shapes] = useState(drawLandscape);
  const inks = scenery[scheme];
  const [ground] = colours.backdrop;
  return (
    <View aria-hidden style={styles.scene}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-HALF_WIDTH} 0 ${2 * HALF_WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="0.65">
            <Stop offset="0" stopColor={inks.sky[0]} />
            <Stop offset="1" stopColor={inks.sky[1]} />
          </LinearGradient>
        </Defs>
        <Rect x={-HALF_WIDTH} width={2 * HALF_WIDTH} height={HEIGHT} fill="url(#sky)" />
        <Path d={shapes.stars} fill={inks.stars} />
        {HALOS.map((radius) => (
          <Circle
            key={radius}
            cy={SUMMIT - MARK * 0.6}
            r={radius}
            fill={inks.glow}
            fillOpacity={0.35}
          />
        ))}
        {BEHIND_THE_TRAIL.map((layer) => (
          <Path
            key={layer}
            d={shapes[layer]}
            fill={inks[layer]}
            fillOpacity={layer === 'rockShade' ? 0.7 : 1}
          />
        ))}
        <Path
          d={shapes.trail}
          fill="none"
          stroke={inks.trail}
          strokeWidth={stroke.bar}
          strokeLinecap="round"
          strokeDasharray="1 10"
        />
        <Path d={shapes.pine} fill={inks.pine} />
        <Path d={shapes.pineShade} fill={inks.pineShade} />
        <Path d={shapes.ground} fill={ground} />
        <Ellipse cy={SUMMIT} rx={22} ry={5} fill={inks.pineShade} fillOpacity={0.35} />
        <Image
          href={require('@/assets/logo.png')}
          x={-MARK / 2}
          y={SUMMIT - MARK * 0.97}
          width={MARK}
          height={MARK}
        />
      </Svg>
      <View style={[styles.seam, { backgroundColor: ground }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1, minHeight: HEIGHT * 0.4 },
  // Covers the hairline that the layers leave where the picture ends between two pixels.
  seam: { position: 'absolute', left: 0, right: 0, bottom: -stroke.thick, height: stroke.bar },
});
