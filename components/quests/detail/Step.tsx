import { useState, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Markdown } from '@/components/markdown/Markdown';
import { RoundButton, useTheme } from '@/components/ui';
import { corner, space, stroke } from '@/constants/metrics';
import type { Objective } from '@/lib/schema';

import { LocateButton } from '../LocateButton';
import { ObjectiveCheck } from '../ObjectiveCheck';
import { Fold } from './Fold';

interface Props {
  ref?: Ref<View>;
  objective: Objective;
  number: number;
  next: boolean;
  /** Its guidance is unfolded, unless the player has said otherwise. */
  guided: boolean;
  pointed: boolean;
  onLocate: (objective: Objective) => void;
}

export function Step({ ref, objective, number, next, guided, pointed, onLocate }: Props) {
  const { colours } = useTheme();
  const [chosen, setChosen] = useState<boolean>();
  // Large text needs the width, and makes the row tall enough for one button over the other.
  const largeText = useWindowDimensions().fontScale > 1.3;
  const unfolded = chosen ?? guided;
  const { text, details } = objective;
  return (
    <View
      ref={ref}
      testID={pointed ? 'pointed-step' : undefined}
      style={[
        styles.step,
        next && { backgroundColor: colours.accentWash },
        pointed && { borderColor: colours.accent },
      ]}
    >
      <View style={styles.line}>
        <ObjectiveCheck objective={objective} number={number} next={next} style={styles.check} />
        <View style={!largeText && styles.line}>
          {Boolean(details) && (
            <RoundButton
              kind="bare"
              icon={unfolded ? 'bulb' : 'bulb-outline'}
              tone={unfolded ? 'accent' : 'muted'}
              label={`Guidance: ${text}`}
              aria-expanded={unfolded}
              onPress={() => setChosen(!unfolded)}
            />
          )}
          <LocateButton
            objective={objective}
            active={pointed}
            onPress={() => onLocate(objective)}
          />
        </View>
      </View>
      {details ? (
        <Fold open={unfolded} style={styles.guidance}>
          <Markdown setting="guidance" text={details} />
        </Fold>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { borderRadius: corner.lg, borderWidth: stroke.thick, borderColor: 'transparent' },
  line: { flexDirection: 'row', alignItems: 'center' },
  check: { flex: 1, paddingLeft: space.sm, paddingRight: space.xs },
  guidance: { paddingLeft: space.wider, paddingRight: space.md, paddingBottom: space.md },
});
