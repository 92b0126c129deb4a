import { StyleSheet, View } from 'react-native';

import { Button, layout } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import type { LoreNote } from '@/lib/schema';

import { useNoteMark } from './useNoteMark';

/** Nothing, for a note that is nowhere on the map. */
export function NotePlace({ note }: { note: LoreNote }) {
  const open = useOpen();
  const marker = useCatalog().marker(note.markerId);
  const mark = useNoteMark(note);
  if (!marker) return null;
  return (
    <View style={layout.wrap}>
      {mark && (
        <Button
          role="checkbox"
          aria-checked={mark.found}
          kind="outlined"
          tone={mark.found ? 'done' : undefined}
          icon={mark.found ? 'checkmark-circle' : 'ellipse-outline'}
          label="Found"
          onPress={mark.toggle}
          style={styles.button}
        />
      )}
      <Button
        icon="location"
        label="Show on map"
        onPress={() => open({ name: 'Map', params: { focus: [marker.id] } })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
