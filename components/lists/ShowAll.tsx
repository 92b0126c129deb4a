import { useState, type ReactNode } from 'react';

import { Button, Sheet } from '@/components/ui';
import { formatCount } from '@/lib/format';

export function ShowAllButton({ count, onPress }: { count: number; onPress: () => void }) {
  return <Button kind="plain" label={`Show all ${formatCount(count)}`} onPress={onPress} />;
}

interface Props {
  title: string;
  count: number;
  /** A `SheetList`, which is mounted only while the sheet shows. */
  children: ReactNode;
}

export function ShowAllInSheet({ title, count, children }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ShowAllButton count={count} onPress={() => setOpen(true)} />
      <Sheet open={open} onClose={() => setOpen(false)} title={title} scrolls={false}>
        {children}
      </Sheet>
    </>
  );
}
