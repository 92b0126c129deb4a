import { Fragment, useState, type ReactElement } from 'react';

import { Button, Sheet, SheetList } from '@/components/ui';
import { formatCount } from '@/lib/format';

interface Props<Item> {
  /** Of the sheet that holds a very long list. */
  title: string;
  items: readonly Item[];
  row: (item: Item) => ReactElement;
  few?: number;
}

/** A longer list opens in a sheet, which mounts only the rows near the view. */
const MOST_IN_PLACE = 50;

/** The start of a list that may be thousands long, with the whole of it a tap away. */
export function FirstFew<Item>({ title, items, row, few = 5 }: Props<Item>) {
  const [open, setOpen] = useState(false);
  const inSheet = items.length > MOST_IN_PLACE;
  // The button would take the room of the one row that it hides.
  const cut = items.length > few + 1 && (inSheet || !open);
  return (
    <>
      {(cut ? items.slice(0, few) : items).map((item, index) => (
        <Fragment key={index}>{row(item)}</Fragment>
      ))}
      {cut && (
        <Button
          kind="plain"
          label={`Show all ${formatCount(items.length)}`}
          onPress={() => setOpen(true)}
        />
      )}
      {inSheet && (
        <Sheet open={open} onClose={() => setOpen(false)} title={title} scrolls={false}>
          <SheetList
            data={items}
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item }) => row(item)}
          />
        </Sheet>
      )}
    </>
  );
}
