import type { ComponentProps } from 'react';

import { FirstFew } from '@/components/lists/FirstFew';
import { Text } from '@/components/ui';
import { useCatalog } from '@/hooks/useCatalog';
import { leastTaken, madeAt, usesOf } from '@/lib/database/relations';
import { formatCount } from '@/lib/format';
import type { Entry } from '@/lib/schema';

import { ReceiptRow } from './ReceiptRow';
import { TitledCard } from './TitledCard';

/** A note that is only a number is a count. */
const dropNote = (note?: string) => note?.replace(/^\d+$/, '×$&');

/** The other entries that this one yields, comes from and goes into. */
export function RelatedCards({ entry }: { entry: Entry }) {
  const catalog = useCatalog();
  return (
    <>
      <ListCard
        title="Drops"
        items={entry.drops ?? []}
        row={({ entryId, note }) => <ReceiptRow entryId={entryId} detail={dropNote(note)} />}
      />
      <ListCard
        title="Dropped by"
        items={catalog.droppedBy(entry.id)}
        row={({ id, drops }) => (
          <ReceiptRow
            entryId={id}
            detail={dropNote(drops?.find(({ entryId }) => entryId === entry.id)?.note)}
          />
        )}
      />
      <ListCard
        title="Used in"
        items={usesOf(catalog, entry.id)}
        row={({ entry: product, recipes }) => (
          <ReceiptRow
            entryId={product.id}
            detail={`Takes ${formatCount(leastTaken(recipes, entry.id))}`}
          />
        )}
      />
      <ListCard
        title="Made here"
        items={madeAt(catalog, entry)}
        row={({ id }) => <ReceiptRow entryId={id} />}
      />
    </>
  );
}

function ListCard<Item>(list: ComponentProps<typeof FirstFew<Item>>) {
  if (list.items.length === 0) return null;
  const count = (
    <Text variant="figure" tone="muted">
      {formatCount(list.items.length)}
    </Text>
  );
  return (
    <TitledCard title={list.title} aside={count}>
      <FirstFew {...list} />
    </TitledCard>
  );
}
