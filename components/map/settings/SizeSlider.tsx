import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { layout, RoundButton, SectionTitle, useTheme } from '@/components/ui';
import { TOUCH_TARGET } from '@/constants/metrics';
import { MARKER_SCALE } from '@/lib/appearance';

const { min, max, step } = MARKER_SCALE;

export function SizeSlider({ value, onChange }: { value: number; onChange: (to: number) => void }) {
  const { colours } = useTheme();
  return (
    <View>
      <SectionTitle title={`Marker size · ${value.toFixed(1)}×`} />
      <View style={layout.row}>
        <RoundButton
          kind="bare"
          icon="remove"
          label="Smaller"
          disabled={value <= min}
          onPress={() => onChange(value - step)}
        />
        <Slider
          accessibilityLabel="Marker size"
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          minimumValue={min}
          maximumValue={max}
          step={step}
          value={value}
          onValueChange={onChange}
          tapToSeek
          minimumTrackTintColor={colours.accent}
          maximumTrackTintColor={colours.border}
          thumbTintColor={colours.accent}
          style={styles.slider}
        />
        <RoundButton
          kind="bare"
          icon="add"
          label="Larger"
          disabled={value >= max}
          onPress={() => onChange(value + step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TOUCH_TARGET },
});
