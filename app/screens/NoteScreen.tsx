import { NotePlace } from '@/components/lore/NotePlace';
import { PageTurn } from '@/components/lore/PageTurn';
import { Parchment } from '@/components/lore/Parchment';
import { NotInGameData, RoundButton, Screen, ScreenHeader, ScreenScroll } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { formatShare } from '@/lib/format';
import { readingOrder } from '@/lib/lore';

export function NoteScreen({ id }: { id: string }) {
  const catalog = useCatalog();
  const open = useOpen();
  const note = catalog.note(id);
  if (!note) return <NotInGameData what="note" />;
  const notes = readingOrder(catalog);
  const place = notes.indexOf(note);
  const marker = catalog.marker(note.markerId);
  const showOnMap = marker && (() => open({ name: 'Map', params: { focus: [marker.id] } }));
  return (
    <Screen>
      <ScreenHeader back eyebrow={`Lore · ${formatShare(place + 1, notes.length)}`}>
        {/* A long note leaves "Show on map" far below. */}
        {showOnMap && (
          <RoundButton icon="location-outline" label="Locate this note" onPress={showOnMap} />
        )}
      </ScreenHeader>
      <ScreenScroll>
        <Parchment note={note} />
        {showOnMap && <NotePlace note={note} onShow={showOnMap} />}
        <PageTurn previous={notes[place - 1]} next={notes[place + 1]} />
      </ScreenScroll>
    </Screen>
  );
}
