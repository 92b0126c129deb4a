import { Well } from '@/components/ui';
import type { wellSize } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { UNKNOWN_TIER_COLOUR } from '@/lib/palette';
import type { Entry } from '@/lib/schema';

interface Props {
  /** Undefined for an ingredient that the content lacks. */
  entry: Entry | undefined;
  size?: keyof typeof wellSize;
}

/** An entry's picture, or else its category's icon, on a wash of its tier's colour. */
export function EntryWell({ entry, size }: Props) {
  const catalog = useCatalog();
  if (!entry) return <Well glyph="help" colour={UNKNOWN_TIER_COLOUR} size={size} />;
  return (
    <Well
      glyph={catalog.entryCategory(entry.categoryId).icon}
      colour={catalog.tier(entry.tier).colour}
      imageKey={entry.imageKey}
      size={size}
    />
  );
}
