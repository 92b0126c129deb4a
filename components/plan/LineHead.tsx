import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EntryWell } from '@/components/entry/EntryWell';
import { Icon, layout, Row, useIsNarrow } from '@/components/ui';
import type { Entry } from '@/lib/schema';

interface Props {
  entry: Entry | undefined;
  title: string;
  detail?: ReactNode;
  /** Opens the row's options. */
  onPress: () => void;
  /** The controls at the row's end. */
  children: ReactNode;
}

export function LineHead({ entry, children, ...row }: Props) {
  const narrow = useIsNarrow();
  return (
    <View style={layout.row}>
      <Row
        {...row}
        leading={<EntryWell entry={entry} size={narrow ? 'sm' : 'md'} />}
        trailing={!narrow && <Icon name="ellipsis-vertical" size="xs" tone="muted" />}
        chevron={false}
        lines={3}
        style={layout.fill}
      />
      {children}
    </View>
  );
}
