import { View } from 'react-native';

import { Button, layout } from '@/components/ui';
import type { LoreNote } from '@/lib/schema';

import { useNoteMark } from './useNoteMark';

export function NotePlace({ note, onShow }: { note: LoreNote; onShow: () => void }) {
  const mark = useNoteMark(note);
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
          style={layout.grow}
        />
      )}
      <Button icon="location" label="Show on map" onPress={onShow} style={layout.grow} />
    </View>
  );
}
