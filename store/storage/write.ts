import AsyncStorage from '@react-native-async-storage/async-storage';

import { type BucketPatch, patched } from '../table';
import { type Address, FORMAT_KEY, STORED_FORMAT, UNREADABLE_PREFIX } from './keys';
import { readRows } from './read';
import { EMPTY_ROW, printRow } from './row';
import { type RowText, settle, writeTogether } from './transaction';

type Changes = ReadonlyMap<Address, BucketPatch>;

/**
 * Makes the function that saves changes. It applies them to the rows as they are stored and not as
 * this copy of the app remembers them, so it never overwrites a record that it has not seen.
 */
export function createWriter() {
  let stamped = false;
  /** Rows whose last write failed. iOS reads them back as if it had not. */
  const doubtful = new Set<Address>();

  return async function write(changes: Changes) {
    const { rows, unsettled, complete } = await readRows([...changes.keys()]);
    if (!complete) throw new Error('A row that is to change cannot be read.');
    if (unsettled) await settle();
    if (!stamped) await AsyncStorage.setItem(FORMAT_KEY, String(STORED_FORMAT));
    stamped = true;

    const texts: RowText[] = [];
    for (const [address, { text, bucket, damaged }] of rows) {
      if (damaged) {
        await AsyncStorage.setItem(`${UNREADABLE_PREFIX}${address}/${Date.now()}`, text ?? '');
      }
      const next = printRow(patched(bucket, changes.get(address) ?? {}), text);
      if (next !== (text ?? EMPTY_ROW) || doubtful.has(address)) texts.push([address, next]);
    }
    // Several rows are staged first, so their failure leaves no doubt about the rows themselves.
    if (texts.length === 1) texts.forEach(([address]) => doubtful.add(address));
    await writeTogether(texts);
    doubtful.clear();
  };
}
