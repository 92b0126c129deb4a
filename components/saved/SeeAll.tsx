import { type ReactElement, useState } from 'react';

import { Button, Sheet, SheetList } from '@/components/ui';
import { formatCount } from '@/lib/format';

interface Props<Item> {
  title: string;
  /** What the items are, in the plural. */
  noun: string;
  items: readonly Item[];
  /** How many of them the screen shows already. */
  shown: number;
  renderItem: (item: Item) => ReactElement;
}

/** Saved shows the head of each list, so that it stays short. This opens the whole of one. */
export function SeeAll<Item>({ title, noun, items, shown, renderItem }: Props<Item>) {
  const [open, setOpen] = useState(false);
  const count = `${formatCount(items.length)} ${noun}`;
  return (
    <>
      {items.length > shown && (
        <Button kind="plain" label={`See all ${count}`} onPress={() => setOpen(true)} />
      )}
      <Sheet
        open={open}
        title={title}
        eyebrow={count}
        scrolls={false}
        onClose={() => setOpen(false)}
      >
        <SheetList data={items} renderItem={({ item }) => renderItem(item)} />
      </Sheet>
    </>
  );
}
