import AsyncStorage from '@react-native-async-storage/async-storage';
import noop from 'lodash/noop';
import union from 'lodash/union';

import {
  type Address,
  addressesIn,
  COMMIT_KEY,
  FORMAT_KEY,
  ROW_PREFIX,
  splitAddress,
  STAGED_PREFIX,
  STORED_FORMAT,
  UNREADABLE_PREFIX,
} from './keys';
import { parseRow, type Row } from './row';
import { settle } from './transaction';

export class NewerFormatError extends Error {}

/** Leaves out the keys that storage fails to read. Null is a key with nothing under it. */
async function readTexts(keys: string[], onFailure = noop): Promise<Map<string, string | null>> {
  try {
    return new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
  } catch {
    onFailure();
    // One bad row fails the whole call.
    const texts = new Map<string, string | null>();
    for (const key of keys) {
      await AsyncStorage.getItem(key).then((text) => texts.set(key, text), noop);
    }
    return texts;
  }
}

/** The rows as the last committed change left them, without those that storage fails to read. */
export async function readRows(addresses: readonly Address[], onFailure?: () => void) {
  const keysUnder = (prefix: string) => addresses.map((address) => prefix + address);
  const texts = await readTexts([FORMAT_KEY, COMMIT_KEY, ...keysUnder(ROW_PREFIX)], onFailure);
  if (!texts.has(FORMAT_KEY) || !texts.has(COMMIT_KEY)) throw new Error('Storage cannot be read.');
  if (Number(texts.get(FORMAT_KEY)) > STORED_FORMAT) throw new NewerFormatError();

  const unsettled = typeof texts.get(COMMIT_KEY) === 'string';
  const staged = unsettled ? await readTexts(keysUnder(STAGED_PREFIX)) : undefined;
  const rows = new Map<Address, Row>();
  for (const address of addresses) {
    const table = splitAddress(address);
    if (!table || !texts.has(ROW_PREFIX + address)) continue;
    if (staged && !staged.has(STAGED_PREFIX + address)) continue;
    const text = staged?.get(STAGED_PREFIX + address) ?? texts.get(ROW_PREFIX + address) ?? null;
    rows.set(address, parseRow(table.name, text));
  }
  return { rows, unsettled, complete: rows.size === addresses.length };
}

/** Every stored row, and the `known` ones even if they are gone. Tidies up after a crash. */
export async function readAllRows(known: readonly Address[]) {
  const keys = await AsyncStorage.getAllKeys();
  const staged = addressesIn(keys, STAGED_PREFIX);
  const listed = addressesIn(keys, ROW_PREFIX);
  let failed = false;
  const read = await readRows(union(listed, staged, known), () => (failed = true));
  // iOS reports a file that it cannot read only once, and from then on calls the row empty.
  for (const address of failed ? listed : []) {
    const row = read.rows.get(address);
    if (row?.text === null) row.damaged = true;
  }
  // If this fails, the next write tries again.
  if (read.unsettled || keys.some((key) => key.startsWith(STAGED_PREFIX))) {
    await settle().catch(noop);
  }
  return read;
}

/** The text of any damaged rows that were set aside, by where and when each was found. */
export async function readSetAside() {
  const all = await AsyncStorage.getAllKeys().catch(() => []);
  const keys = all.filter((key) => key.startsWith(UNREADABLE_PREFIX));
  return keys.length > 0 ? Object.fromEntries(await readTexts(keys)) : undefined;
}
