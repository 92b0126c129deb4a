import noop from 'lodash/noop';

import { asContentError, ContentError } from '@/lib/errors';
import type { Manifest } from '@/lib/schema';
import { sha256 } from '@/platform/digest';
import { files } from '@/platform/files';

import { writeEdition, type Edition } from './edition';
import { promote, STAGING, sweep } from './shelf';
import type { ContentSource } from './source';
import { unpack } from './unpack';
import { validate } from './validate';

export type InstallProgress =
  | { step: 'downloading'; received: number; total?: number }
  | { step: 'unpacking' | 'checking'; fraction: number };

type OnProgress = (progress: InstallProgress) => void;

const ZIP = `${STAGING}/bundle.zip`;
const UNPACKED = `${STAGING}/content.json`;
const STAGED = `${STAGING}/edition`;

async function stageAndSwitch(source: ContentSource, manifest: Manifest, report: OnProgress) {
  report({ step: 'downloading', received: 0 });
  const onBytes = (received: number, total?: number) =>
    report({ step: 'downloading', received, total });
  await files.writeChunks(ZIP, [await source.getBundle(manifest, onBytes)]);

  const zip = await files.readBytes(ZIP);
  const hash = await sha256(zip);
  if (hash !== manifest.sha256.toLowerCase()) throw new ContentError('badHash');

  // By way of a file, because the device decodes UTF-8 many times faster than JavaScript does.
  const bytes = unpack(zip, (fraction) => report({ step: 'unpacking', fraction }));
  await files.writeChunks(UNPACKED, bytes);
  const content = await validate(await files.readText(UNPACKED), (fraction) =>
    report({ step: 'checking', fraction }),
  );

  const edition = { manifest, content };
  await writeEdition(STAGED, edition);
  await promote(STAGED, hash);
  return edition;
}

/** Downloads, verifies and switches to a manifest's content, or fails and changes nothing. */
export function install(
  source: ContentSource,
  manifest: Manifest,
  report: OnProgress = noop,
): Promise<Edition> {
  return files.exclusively(async () => {
    try {
      await sweep();
      return await stageAndSwitch(source, manifest, report);
    } catch (error) {
      throw asContentError(error);
    } finally {
      // Failing to tidy up does not change the outcome, and the next sweep tries again.
      await sweep().catch(noop);
    }
  });
}
