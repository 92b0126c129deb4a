import { files } from '@/platform/files';

import { readEdition, verifyEdition, writeEdition, type Edition } from './edition';

// No phone can replace a folder atomically. So each edition gets a folder of its own, and one
// note, whose write is atomic, points at the one in use.

const POINTER = 'edition';
const SHELF = 'content';

/** A folder is named by its edition's seal, and by this too when it replaces a damaged twin. */
const AGAIN = '-again';

export const STAGING = `${SHELF}/staging`;

/** Damaged files count as none, so that they are downloaded again. */
async function fromCurrent<Result>(
  read: (folder: string, seal: string) => Promise<Result>,
): Promise<Result | undefined> {
  const name = await files.readNote(POINTER);
  if (!name) return undefined;
  try {
    return await read(`${SHELF}/${name}`, name.replace(AGAIN, ''));
  } catch {
    // Another tab may have switched editions, and swept this one away, while it was being read.
    return (await files.readNote(POINTER)) === name ? undefined : fromCurrent(read);
  }
}

export const readCurrent = () => fromCurrent(readEdition);

/** The manifest of the edition in use, if none of its bytes has changed. */
export const verifyCurrent = () => fromCurrent(verifyEdition);

/** Hands over each edition that another browser tab installs. */
export const watchCurrent = (onSwitch: (edition: Edition) => void) =>
  files.watchNote(POINTER, async () => {
    const edition = await readCurrent();
    if (edition) onSwitch(edition);
  });

/** Stores an edition and makes it the one in use. */
export async function shelve(edition: Edition) {
  const staged = `${STAGING}/edition`;
  const seal = await writeEdition(staged, edition);
  const name = seal === (await files.readNote(POINTER)) ? seal + AGAIN : seal;
  await files.moveFolder(staged, `${SHELF}/${name}`);
  await files.writeNote(POINTER, name);
}

/** Removes all but the edition in use: the one before it, and what a failure or crash left. */
export async function sweep() {
  const current = await files.readNote(POINTER);
  for (const name of await files.list(SHELF)) {
    if (name !== current) await files.remove(`${SHELF}/${name}`);
  }
}
