import AsyncStorage from '@react-native-async-storage/async-storage';
import chunk from 'lodash/chunk';
import noop from 'lodash/noop';
import partition from 'lodash/partition';
import sum from 'lodash/sum';

import { type Address, addressesIn, COMMIT_KEY, ROW_PREFIX, STAGED_PREFIX } from './keys';
import { EMPTY_ROW } from './row';

// One row is written whole or not at all everywhere, but `multiSet` is a transaction on Android
// alone. So a change to several rows is staged beside them, committed by writing one row, and
// only then moved into place.

export type RowText = [address: Address, text: string];

const MOVED_AT_ONCE = 32;

/** Tries out the room that moving needs, so that full storage stops a change before its commit. */
const ROOM_KEY = `${STAGED_PREFIX}room`;

const under = (prefix: string, rows: RowText[]) =>
  rows.map(([address, text]): [string, string] => [prefix + address, text]);

async function putInPlace(rows: RowText[]) {
  const [emptied, filled] = partition(under(ROW_PREFIX, rows), ([, text]) => text === EMPTY_ROW);
  if (emptied.length > 0) await AsyncStorage.multiRemove(emptied.map(([key]) => key));
  if (filled.length > 0) await AsyncStorage.multiSet(filled);
}

async function commit(addresses: Address[]) {
  // Also when it seems to be there already: iOS reads back a row that it failed to write.
  await AsyncStorage.setItem(COMMIT_KEY, 'staged');
  for (const batch of chunk(addresses, MOVED_AT_ONCE)) {
    const keys = batch.map((address) => STAGED_PREFIX + address);
    const staged = await AsyncStorage.multiGet(keys);
    await putInPlace(
      staged.flatMap(([key, text]): RowText[] =>
        text ? [[key.slice(STAGED_PREFIX.length), text]] : [],
      ),
    );
    await AsyncStorage.multiRemove(keys);
  }
  await AsyncStorage.removeItem(COMMIT_KEY);
}

/** Finishes an interrupted change if it was committed, and drops it if it was not. */
export async function settle() {
  const keys = await AsyncStorage.getAllKeys();
  if (keys.includes(COMMIT_KEY)) return commit(addressesIn(keys, STAGED_PREFIX));
  const abandoned = keys.filter((key) => key.startsWith(STAGED_PREFIX));
  if (abandoned.length > 0) await AsyncStorage.multiRemove(abandoned);
}

/** Writes all of the rows or, wherever it is stopped, none. */
export async function writeTogether(rows: RowText[]) {
  if (rows.length <= 1) return putInPlace(rows);
  const staged = under(STAGED_PREFIX, rows);
  const sizes = staged.map(([key, text]) => key.length + text.length).sort((a, b) => b - a);
  const room = ' '.repeat(sum(sizes.slice(0, MOVED_AT_ONCE)));
  await settle();
  try {
    await AsyncStorage.multiSet([...staged, [ROOM_KEY, room]]);
    await AsyncStorage.removeItem(ROOM_KEY);
    await commit(rows.map(([address]) => address));
  } catch (error) {
    await settle().catch(noop);
    throw error;
  }
}
