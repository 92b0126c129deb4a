import noop from 'lodash/noop';

import { asContentError } from '@/lib/errors';
import { files } from '@/platform/files';

import type { Edition } from './edition';
import { install, type OnProgress } from './install';
import { noteRefusal, repeatRefusal } from './refused';
import { readCurrent, sweep, verifyCurrent } from './shelf';
import type { ContentSource } from './source';

/**
 * Brings the device to the host's version, whether newer or older, or fails and changes nothing.
 * Gives the edition to show from now on, or nothing when the one shown stands. An `unasked`
 * update does not download a bundle that has already been refused.
 */
export async function update(
  source: ContentSource,
  shownVersion?: string,
  report: OnProgress = noop,
  { unasked = false } = {},
): Promise<Edition | undefined> {
  const manifest = await source.getManifest();
  return files.exclusively(async () => {
    try {
      await sweep();
      const stored = await verifyCurrent();
      if (stored?.version !== manifest.version) {
        if (stored && unasked) await repeatRefusal(manifest);
        return await install(source, manifest, report);
      }
      // What is stored is not what is shown when another tab installed it.
      return stored.version === shownVersion ? undefined : await readCurrent();
    } catch (error) {
      const failure = asContentError(error);
      await noteRefusal(manifest, failure);
      throw failure;
    } finally {
      // Failing to tidy up does not change the outcome, and the next sweep tries again.
      await sweep().catch(noop);
    }
  });
}
