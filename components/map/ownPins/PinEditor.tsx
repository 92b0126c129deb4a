import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SectionTitle, Tap, TextField, useTheme, Well } from '@/components/ui';
import { corner, space, stroke, TOUCH_TARGET, wellSize } from '@/constants/metrics';
import { useAppDispatch } from '@/hooks/useStore';
import { NAMED_HUES } from '@/lib/palette';
import { OWN_PIN_ICONS } from '@/lib/places/ownPins';
import { updatePin, type OwnPin, type PinDetails } from '@/store/pins';
import { TEXT_LIMITS } from '@/store/schema';

// A new pin's colour comes first, where it can be seen to be chosen.
const { Orange, ...otherHues } = NAMED_HUES;
const COLOURS = { Orange, ...otherHues };

/** Every change is saved as it is made, so closing the sheet loses nothing. */
export function PinEditor({ pin }: { pin: OwnPin }) {
  const dispatch = useAppDispatch();
  const change = (changes: Partial<PinDetails>) => dispatch(updatePin(pin.id, changes));
  return (
    <>
      <TextField
        label="Name"
        placeholder="What is here?"
        enterKeyHint="done"
        maxLength={TEXT_LIMITS.name}
        value={pin.name}
        onChangeText={(name) => change({ name })}
      />
      <TextField
        multiline
        label="Note"
        placeholder="Anything to remember"
        maxLength={TEXT_LIMITS.note}
        value={pin.note}
        onChangeText={(note) => change({ note })}
      />
      <Choices
        label="Icon"
        options={OWN_PIN_ICONS}
        value={pin.icon}
        onChange={(icon) => change({ icon })}
      >
        {(icon) => <Well glyph={icon} colour={pin.colour} size="sm" />}
      </Choices>
      <Choices
        label="Colour"
        options={COLOURS}
        value={pin.colour}
        onChange={(colour) => change({ colour })}
      >
        {(backgroundColor) => <View style={[styles.swatch, { backgroundColor }]} />}
      </Choices>
    </>
  );
}

interface ChoicesProps {
  label: string;
  /** Values by name. */
  options: Record<string, string>;
  value: string;
  onChange: (value: string) => void;
  children: (value: string) => ReactNode;
}

function Choices({ label, options, value, onChange, children }: ChoicesProps) {
  const { colours } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.choices}>
      <SectionTitle title={label} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.line}
      >
        {Object.entries(options).map(([name, option]) => (
          <Tap
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.choice, { borderColor: option === value ? colours.text : colours.card }]}
          >
            {children(option)}
          </Tap>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.xs },
  scroller: { marginHorizontal: -space.xl },
  line: { gap: space.hair, paddingHorizontal: space.xl },
  choice: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: stroke.thick,
    borderRadius: corner.md + stroke.thick,
  },
  swatch: { width: wellSize.sm, height: wellSize.sm, borderRadius: corner.md - stroke.thick },
});
