import { type ReactElement, type ReactNode, useState } from 'react';

import { Button, Sheet, SheetList } from '@/components/ui';
import { formatCount } from '@/lib/format';

// Saved shows only the head of each list, so that it stays short however much is saved.

interface Listing {
  title: string;
  /** What the items are, in the plural. */
  noun: string;
  /** How many of them the screen itself shows. */
  shown: number;
}

/** Opens the whole of a list. Its child is a `SheetList`, and is mounted only then. */
export function SeeAll({
  title,
  noun,
  shown,
  count,
  children,
}: Listing & { count: number; children: ReactNode }) {
  const [open, setOpen] = useState(false);
  const all = `${formatCount(count)} ${noun}`;
  return (
    <>
      {count > shown && (
        <Button kind="plain" label={`See all ${all}`} onPress={() => setOpen(true)} />
      )}
      <Sheet open={open} title={title} eyebrow={all} scrolls={false} onClose={() => setOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}

interface RowsProps<Item> extends Listing {
  items: readonly Item[];
  rowFor: (item: Item) => ReactElement;
}

/** The first rows of a list, and the way to the rest. */
export function FirstRows<Item>({ items, rowFor, ...listing }: RowsProps<Item>) {
  return (
    <>
      {items.slice(0, listing.shown).map(rowFor)}
      <SeeAll count={items.length} {...listing}>
        <SheetList data={items} renderItem={({ item }) => rowFor(item)} />
      </SeeAll>
    </>
  );
}
