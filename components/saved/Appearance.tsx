import capitalize from 'lodash/capitalize';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, Segments, Tap, Text, useTheme } from '@/components/ui';
import { corner, space, stroke, wellSize } from '@/constants/metrics';
import { accents } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { ACCENT_NAMES, type AccentName, THEME_CHOICES } from '@/lib/appearance';
import { changeSettings, selectSettings } from '@/store/settings';

import { Section } from './Section';

const THEMES = THEME_CHOICES.map((value) => ({ value, label: capitalize(value) }));

export function Appearance() {
  const dispatch = useAppDispatch();
  const chosenTheme = useAppSelector((state) => selectSettings(state).theme);
  return (
    <Section title="Appearance">
      <Card style={styles.card}>
        <Segments
          label="Theme"
          surface="raised"
          options={THEMES}
          value={chosenTheme}
          onChange={(theme) => dispatch(changeSettings({ theme }))}
        />
        <View role="radiogroup" aria-label="Accent" style={styles.swatches}>
          {ACCENT_NAMES.map((accent) => (
            <Swatch key={accent} accent={accent} />
          ))}
        </View>
      </Card>
    </Section>
  );
}

function Swatch({ accent }: { accent: AccentName }) {
  const dispatch = useAppDispatch();
  const { scheme, colours } = useTheme();
  const chosen = useAppSelector((state) => selectSettings(state).accent === accent);
  const [hue] = accents[accent][scheme].fill;
  return (
    <Tap
      role="radio"
      aria-label={capitalize(accent)}
      aria-checked={chosen}
      onPress={() => dispatch(changeSettings({ accent }))}
      style={styles.swatch}
    >
      <View style={[styles.halo, { borderColor: chosen ? hue : colours.card }]}>
        <View style={[styles.disc, { backgroundColor: hue }]}>
          {chosen && <Icon name="checkmark-sharp" tone="onAccent" />}
        </View>
      </View>
      <Text
        variant="figure"
        tone={chosen ? 'accent' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {capitalize(accent)}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  swatches: { flexDirection: 'row' },
  swatch: { flex: 1, alignItems: 'center', gap: space.hair },
  halo: { padding: space.hair, borderWidth: stroke.thick, borderRadius: corner.pill },
  disc: {
    width: wellSize.sm,
    height: wellSize.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
