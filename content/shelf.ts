import AsyncStorage from '@react-native-async-storage/async-storage';

import { files } from '@/platform/files';

import { readEdition, type Edition } from './edition';

// No phone can replace a folder atomically. So each edition gets a folder of its own, and one
// AsyncStorage value, whose write is atomic, names the one in use.

const POINTER = 'content/current';
const SHELF = 'content';

export const STAGING = `${SHELF}/staging`;

/** The edition in use. Damaged files count as none, so that they are downloaded again. */
export async function readCurrent(): Promise<Edition | undefined> {
  try {
    const name = await AsyncStorage.getItem(POINTER);
    return name ? await readEdition(`${SHELF}/${name}`) : undefined;
  } catch {
    return undefined;
  }
}

/** Makes a staged folder the edition in use. */
export async function promote(staged: string, hash: string) {
  const plain = hash.slice(0, 16);
  // The same bundle comes again under a new version, or to replace a damaged copy.
  const name = plain === (await AsyncStorage.getItem(POINTER)) ? `${plain}-again` : plain;
  await files.moveFolder(staged, `${SHELF}/${name}`);
  await AsyncStorage.setItem(POINTER, name);
}

/** Removes all but the edition in use: the one before it, and what a failure or crash left. */
export async function sweep() {
  const current = await AsyncStorage.getItem(POINTER);
  for (const name of await files.list(SHELF)) {
    if (name !== current) await files.remove(`${SHELF}/${name}`);
  }
}
