import clamp from 'lodash/clamp';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, fade, TOUCH_TARGET } from '@/constants/metrics';

import { Icon, type IconName } from './Icon';
import { NumberField } from './NumberField';
import { Ripple } from './Ripple';
import { useSurface, type Surface } from './surfaces';

interface Props {
  /** What a screen reader calls the number. */
  label?: string;
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  surface?: Surface;
}

const REPEAT_MS = 70;
/** After this many repeats, a held button moves by tens. */
const HURRY_AFTER = 20;

/** A whole number that can be stepped, held or typed. */
export function Stepper({
  label = 'Quantity',
  value,
  onChange,
  min = 1,
  max = 999,
  surface = 'raised',
}: Props) {
  const step = (by: number) => onChange(clamp(value + by, min, max));
  return (
    <View style={[styles.stepper, useSurface(surface)]}>
      <StepButton icon="remove" label="Decrease" spent={value <= min} onStep={(by) => step(-by)} />
      <NumberField label={label} value={value} onChange={onChange} min={min} max={max} />
      <StepButton icon="add" label="Increase" spent={value >= max} onStep={step} />
    </View>
  );
}

interface StepButtonProps {
  icon: IconName;
  label: string;
  spent: boolean;
  onStep: (by: number) => void;
}

function StepButton({ icon, label, spent, onStep }: StepButtonProps) {
  const [held, setHeld] = useState(false);
  if (held && spent) setHeld(false);

  const repeat = useEffectEvent((count: number) => onStep(count > HURRY_AFTER ? 10 : 1));
  useEffect(() => {
    if (!held) return;
    let count = 0;
    const timer = setInterval(() => repeat((count += 1)), REPEAT_MS);
    return () => clearInterval(timer);
  }, [held]);

  return (
    <Ripple
      role="button"
      aria-label={label}
      disabled={spent}
      delayLongPress={350}
      onPress={() => onStep(1)}
      onLongPress={() => {
        onStep(1);
        setHeld(true);
      }}
      onPressOut={() => setHeld(false)}
      style={[styles.button, spent && styles.spent]}
    >
      <Icon name={icon} />
    </Ripple>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: corner.pill },
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
  spent: { opacity: fade.disabled },
});
