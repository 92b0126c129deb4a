import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/ui';
import { iconSize, space } from '@/constants/metrics';
import { useCatalog } from '@/hooks/useCatalog';
import { useOpen } from '@/hooks/useOpen';
import { nameOf } from '@/lib/crafting/recipes';

import { EntryWell } from './EntryWell';

interface Props {
  entryId: string;
  amount?: string;
  detail?: string;
  testID?: string;
}

const LONGEST_IN_LARGE = 9;

/** An entry with an amount. It leads to the entry, unless the content lacks it. */
export function ReceiptRow({ entryId, amount, detail, testID }: Props) {
  const catalog = useCatalog();
  const open = useOpen();
  const entry = catalog.entry(entryId);
  return (
    <Row
      testID={testID}
      leading={<EntryWell entry={entry} size="sm" />}
      title={nameOf(catalog, entryId)}
      detail={detail}
      lines={3}
      onPress={entry && (() => open({ name: 'Entry', params: { id: entryId } }))}
      trailing={
        amount !== undefined && (
          <Text
            testID="amount"
            variant={amount.length > LONGEST_IN_LARGE ? 'figure' : 'label'}
            style={[styles.amount, !entry && styles.inLine]}
          >
            {amount}
          </Text>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  amount: { flexShrink: 0, maxWidth: '45%', textAlign: 'right' },
  inLine: { marginRight: iconSize.sm + space.md },
});
