import { useCatalog } from '@/hooks/useCatalog';
import { useFoundAt, useToggleFound } from '@/hooks/useFound';
import { collectibleOf } from '@/lib/lore';
import type { LoreNote } from '@/lib/schema';

/** A note's tick, which is its marker's found mark. None for a note that cannot be found. */
export function useNoteMark(note: LoreNote) {
  const toggle = useToggleFound();
  const marker = collectibleOf(useCatalog(), note);
  const found = useFoundAt(marker?.id) !== undefined;
  return marker && { found, toggle: () => toggle(marker.id) };
}
