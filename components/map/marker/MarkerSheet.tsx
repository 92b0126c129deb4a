import { useState } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Button,
  layout,
  Picture,
  Sheet,
  Text,
  useIsNarrow,
  useLastDefined,
  Well,
} from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { formatPoint } from '@/lib/format';
import type { Marker } from '@/lib/schema';

import { PickUps } from '../gather/PickUps';
import type { MarkerOverlay } from '../overlay';
import type { OverlayActions } from '../useOverlays';
import { EntryPreview } from './EntryPreview';
import { FoundToggle } from './FoundToggle';
import { MarkerMentions } from './MarkerMentions';
import { AddNoteButton, MarkerNote } from './MarkerNote';
import { Namesakes } from './Namesakes';

interface Props {
  marker: Marker | undefined;
  arrival: MarkerOverlay | undefined;
  overlays: OverlayActions;
}

/** Rises over a map that stays usable, and swaps in place when another pin is tapped. */
export function MarkerSheet({ marker: selected, arrival: latest, overlays }: Props) {
  const catalog = useCatalog();
  const narrow = useIsNarrow();
  const open = useOpen();
  const marker = useLastDefined(selected);
  const arrival = useLastDefined(latest);
  const [noting, setNoting] = useState<MarkerOverlay>();
  if (!marker || !arrival) {
    return <Sheet standby open={false} modal={false} title="" onClose={overlays.close} />;
  }

  const { stack, walked = [] } = arrival;
  const category = catalog.markerCategory(marker.categoryId);
  const entry = catalog.entry(marker.entryId);
  const walk = [...walked, marker];
  const footer = (marker.collectible || entry) && (
    <View style={layout.wrap}>
      {marker.collectible && <FoundToggle markerId={marker.id} />}
      {entry && (
        <Button
          label="Open entry"
          trailingIcon={narrow ? undefined : 'arrow-forward'}
          onPress={() => open({ name: 'Entry', params: { id: entry.id } })}
          style={layout.grow}
        />
      )}
    </View>
  );
  return (
    <Sheet
      standby
      open={Boolean(selected)}
      modal={false}
      maxCover={0.6}
      contentKey={marker.id}
      eyebrow={category.name}
      title={marker.name}
      detail={marker.region}
      leading={(size) => <Well glyph={category.icon} colour={category.colour} size={size} />}
      footer={footer}
      onHeight={overlays.setSheetHeight}
      onClose={() => overlays.show(stack && { kind: 'stack', ids: stack })}
    >
      <View style={layout.wrap}>
        <Badge icon="locate-outline" label={formatPoint(marker)} />
        {noting !== arrival && (
          <AddNoteButton markerId={marker.id} onPress={() => setNoting(arrival)} />
        )}
      </View>
      <MarkerNote markerId={marker.id} writing={noting === arrival} />
      <PickUps marker={marker} />
      {marker.description !== '' && <Text tone="muted">{marker.description}</Text>}
      <Namesakes
        name={marker.name}
        walk={walk}
        onNext={({ id }) => overlays.flyTo({ kind: 'marker', id, walked: walk })}
      />
      {entry && <EntryPreview entry={entry} />}
      {marker.imageKey ? (
        <Picture imageKey={marker.imageKey} label={marker.name} shape={2} />
      ) : null}
      <MarkerMentions markerId={marker.id} />
    </Sheet>
  );
}
