import Constants from 'expo-constants';
import noop from 'lodash/noop';

import { ContentError, hasCode } from '@/lib/errors';
import { CONTENT_FORMAT, type Manifest } from '@/lib/schema';
import { files } from '@/platform/files';

// The same bytes fail in the same app in the same way. Without a note of that, a player who puts
// off an app update would pay for a download of up to 32 MB on every launch.

const NOTE = 'refused';

const keyOf = ({ bundleUrl, sha256 }: Manifest) =>
  `${bundleUrl} ${sha256} ${CONTENT_FORMAT} ${Constants.expoConfig?.version}\n`;

/** Notes a failure that lies in the bundle itself. One of the network or the disk may pass. */
export async function noteRefusal(manifest: Manifest, error: ContentError) {
  if (!hasCode(error, 'badZip', 'badShape', 'newerFormat', 'tooLarge')) return;
  const cause = JSON.stringify({ code: error.code, detail: error.detail });
  await files.writeNote(NOTE, keyOf(manifest) + cause).catch(noop);
}

/** Fails as it did before, if this is the bundle that was last refused. */
export async function repeatRefusal(manifest: Manifest) {
  const [, cause] = (await files.readNote(NOTE))?.split(keyOf(manifest)) ?? [];
  if (!cause) return;
  const { code, detail } = JSON.parse(cause);
  throw new ContentError(code, { detail });
}
