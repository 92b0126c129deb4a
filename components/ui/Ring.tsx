import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from './ThemeProvider';

export interface Arc {
  amount: number;
  colour: string;
}

interface Props {
  arcs: readonly Arc[];
  total: number;
  side: number;
  thickness: number;
  rounded?: boolean;
  /** The figure in its middle. */
  children: ReactNode;
}

/** Shares of a total, laid end to end clockwise from twelve o'clock. */
export function Ring({ arcs, total, side, thickness, rounded, children }: Props) {
  const { colours, graphicOf } = useTheme();
  const radius = (side - thickness) / 2;
  const length = 2 * Math.PI * radius;
  const halfTurn = (drop: number) => `a${radius} ${radius} 0 0 1 0 ${drop}`;
  const circle = `M${side / 2} ${thickness / 2}${halfTurn(2 * radius)}${halfTurn(-2 * radius)}`;
  const filled = arcs.filter(({ amount }) => amount > 0);

  // Each arc runs from the top and the shorter lie over the longer, which leaves no seams.
  const strokes = filled.map(({ colour }, index) => (
    <Path
      key={index}
      d={circle}
      stroke={graphicOf(colour)}
      strokeLinecap={rounded ? 'round' : 'butt'}
      strokeDasharray={[(length * sumBy(filled.slice(0, index + 1), 'amount')) / total, length]}
    />
  ));

  return (
    <View style={[styles.ring, { width: side, height: side }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={side} height={side} fill="none" strokeWidth={thickness}>
          <Path d={`${circle}z`} stroke={colours.border} />
          {strokes.reverse()}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
