import { View } from 'react-native';

import { FoundToggle } from '@/components/map/marker/FoundToggle';
import { Button, layout } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { collectibleOf } from '@/lib/lore';
import type { LoreNote } from '@/lib/schema';

export function NotePlace({ note, onShow }: { note: LoreNote; onShow: () => void }) {
  const marker = collectibleOf(useCatalog(), note);
  return (
    <View style={layout.wrap}>
      {marker && <FoundToggle markerId={marker.id} />}
      <Button icon="map-outline" label="Show on map" onPress={onShow} style={layout.grow} />
    </View>
  );
}
