import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, layout, Text } from '@/components/ui';
import { space } from '@/constants/metrics';
import { face } from '@/constants/type';
import type { ScreenParams } from '@/lib/routes';
import type { LoreNote } from '@/lib/schema';

/** Turns the page in place, so that back still returns to where the reading began. */
export function PageTurn({ previous, next }: { previous?: LoreNote; next?: LoreNote }) {
  return (
    <View style={styles.pair}>
      {previous && <Turn way="Previous" note={previous} />}
      {next && <Turn way="Next" note={next} />}
    </View>
  );
}

function Turn({ way, note }: { way: 'Previous' | 'Next'; note: LoreNote }) {
  const navigation = useNavigation<NavigationProp<ScreenParams, 'Note'>>();
  const onward = way === 'Next';
  return (
    <Card onPress={() => navigation.setParams({ id: note.id })} style={[layout.fill, styles.turn]}>
      <View style={[styles.way, onward && styles.mirrored]}>
        <Icon name={onward ? 'arrow-forward' : 'arrow-back'} size="xs" tone="accent" />
        <Text variant="capitals" tone="accent">
          {way}
        </Text>
      </View>
      <Text variant="label" numberOfLines={2} style={styles.title}>
        {note.title}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.sm },
  turn: { gap: space.hair, paddingVertical: space.md },
  way: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  mirrored: { flexDirection: 'row-reverse', alignSelf: 'flex-start' },
  title: { fontFamily: face.loreBold },
});
