import { Fragment, useState, type ReactElement } from 'react';

import { SheetList } from '@/components/ui';

import { ShowAllButton, ShowAllInSheet } from './ShowAll';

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
  const [unfolded, setUnfolded] = useState(false);
  const inSheet = items.length > MOST_IN_PLACE;
  // The button would take the room of the one row that it hides.
  const cut = items.length > few + 1 && (inSheet || !unfolded);

  return (
    <>
      {(cut ? items.slice(0, few) : items).map((item, index) => (
        <Fragment key={index}>{row(item)}</Fragment>
      ))}
      {cut && !inSheet && <ShowAllButton count={items.length} onPress={() => setUnfolded(true)} />}
      {cut && inSheet && (
        <ShowAllInSheet title={title} count={items.length}>
          <SheetList
            data={items}
            keyExtractor={(_, index) => String(index)}
            renderItem={({ item }) => row(item)}
          />
        </ShowAllInSheet>
      )}
    </>
  );
}
