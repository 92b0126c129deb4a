import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text, useIsNarrow, useTheme } from '@/components/ui';
import { CONTRAST, readableOn } from '@/constants/colour';
import { wellSize } from '@/constants/metrics';

import { percentOf } from './percent';

export interface Arc {
  amount: number;
  colour: string;
}

// In hundredths of the ring's side. The circle starts at twelve o'clock and runs clockwise.
const THICKNESS = 11;
const RADIUS = (100 - THICKNESS) / 2;
const ROUND = 2 * Math.PI * RADIUS;
const halfTurn = (drop: number) => `a${RADIUS} ${RADIUS} 0 0 1 0 ${drop}`;
const CIRCLE = `M50 ${THICKNESS / 2}${halfTurn(2 * RADIUS)}${halfTurn(-2 * RADIUS)}`;

/** Shares of a total, laid end to end round their percentage. */
export function Ring({ arcs, total }: { arcs: readonly Arc[]; total: number }) {
  const { colours } = useTheme();
  const narrow = useIsNarrow();
  const side = narrow ? wellSize.xl : wellSize.hero;
  const filled = arcs.filter(({ amount }) => amount > 0);
  // Each arc runs from the top and the shorter lie over the longer, which leaves no seams.
  const strokes = filled.map(({ colour }, index) => (
    <Path
      key={index}
      d={CIRCLE}
      stroke={readableOn(colour, colours.card, CONTRAST.graphic)}
      strokeDasharray={[(ROUND * sumBy(filled.slice(0, index + 1), 'amount')) / total, ROUND]}
    />
  ));
  return (
    <View style={[styles.ring, { width: side, height: side }]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={side} height={side} viewBox="0 0 100 100" fill="none" strokeWidth={THICKNESS}>
          <Path d={`${CIRCLE}z`} stroke={colours.border} />
          {strokes.reverse()}
        </Svg>
      </View>
      <Text variant={narrow ? 'strong' : 'heading'} maxFontSizeMultiplier={1}>
        {percentOf(sumBy(filled, 'amount'), total)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
