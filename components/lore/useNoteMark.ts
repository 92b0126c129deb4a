import { useCatalog } from '@/hooks/useCatalog';
import { useFoundAt } from '@/hooks/useFound';
import { useAppDispatch } from '@/hooks/useStore';
import { collectibleOf } from '@/lib/lore';
import type { LoreNote } from '@/lib/schema';
import { feelTick } from '@/platform/haptics';
import { toggleFound } from '@/store/found';

/** A note's tick, which is its marker's found mark. None for a note that cannot be found. */
export function useNoteMark(note: LoreNote) {
  const dispatch = useAppDispatch();
  const marker = collectibleOf(useCatalog(), note);
  const found = useFoundAt(marker?.id) !== undefined;
  if (!marker) return undefined;
  const toggle = () => {
    dispatch(toggleFound(marker.id));
    feelTick();
  };
  return { found, toggle };
}
