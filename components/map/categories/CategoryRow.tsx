import { StyleSheet, View } from 'react-native';

import { Button, layout, Row, Tick, Track, Well } from '@/components/ui';
import { space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useCategoryFoundCount } from '@/hooks/useFound';
import { useAppSelector } from '@/hooks/useStore';
import type { ColouredCategory } from '@/lib/catalog';
import { formatCount, formatShare } from '@/lib/format';
import { OWN_PINS } from '@/lib/places/ownPins';
import { selectPins } from '@/store/pins';

interface Props {
  category: ColouredCategory;
  shown: boolean;
  onToggle: (categoryId: string) => void;
  onOnly: (categoryId: string) => void;
}

export function CategoryRow({ category, shown, onToggle, onOnly }: Props) {
  const { id, name, icon, colour } = category;
  const markers = useCatalog().markersIn(id);
  const ownPins = useAppSelector(selectPins);
  const { found, total } = useCategoryFoundCount(id);
  const detail =
    total > 0
      ? `${formatShare(found, total)} found`
      : `${formatCount((category === OWN_PINS ? ownPins : markers).length)} on the map`;
  return (
    <View style={layout.row}>
      <Row
        role="checkbox"
        aria-label={name}
        aria-checked={shown}
        accessibilityHint={detail}
        leading={
          <>
            <Tick checked={shown} tone="accent" />
            <Well glyph={icon} colour={colour} />
          </>
        }
        title={name}
        tone={shown ? 'text' : 'muted'}
        detail={detail}
        onPress={() => onToggle(id)}
        style={layout.fill}
      >
        {total > 0 && <Track done={found} total={total} colour={colour} style={styles.track} />}
      </Row>
      <Button kind="plain" label="Only" aria-label={`Only ${name}`} onPress={() => onOnly(id)} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginTop: space.hair },
});
