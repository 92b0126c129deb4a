import { NotePlace } from '@/components/lore/NotePlace';
import { PageTurn } from '@/components/lore/PageTurn';
import { Parchment } from '@/components/lore/Parchment';
import { NotInGameData, Screen, ScreenHeader, ScreenScroll } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { formatCount } from '@/lib/format';
import { readingOrder } from '@/lib/lore';

export function NoteScreen({ id }: { id: string }) {
  const catalog = useCatalog();
  const note = catalog.note(id);
  if (!note) return <NotInGameData what="note" />;
  const notes = readingOrder(catalog);
  const place = notes.indexOf(note);
  return (
    <Screen>
      <ScreenHeader
        back
        eyebrow={`Lore · ${formatCount(place + 1)} of ${formatCount(notes.length)}`}
      />
      <ScreenScroll>
        <Parchment note={note} />
        <NotePlace note={note} />
        <PageTurn previous={notes[place - 1]} next={notes[place + 1]} />
      </ScreenScroll>
    </Screen>
  );
}
