import { ContentError } from '@/lib/errors';
import type { Manifest } from '@/lib/schema';
import { sha256 } from '@/platform/digest';
import { files } from '@/platform/files';

import type { Edition } from './edition';
import { shelve, STAGING } from './shelf';
import type { ContentSource } from './source';
import { unpack } from './unpack';
import { validate } from './validate';

export type InstallProgress =
  | { step: 'downloading'; received: number; total?: number }
  | { step: 'unpacking' | 'checking'; fraction: number };

export type OnProgress = (progress: InstallProgress) => void;

const ZIP = `${STAGING}/bundle.zip`;
const UNPACKED = `${STAGING}/content.json`;

/** Downloads, verifies and switches to a manifest's content. The caller sweeps up afterwards. */
export async function install(
  source: ContentSource,
  manifest: Manifest,
  report: OnProgress,
): Promise<Edition> {
  const onBytes = (received: number, total?: number) =>
    report({ step: 'downloading', received, total });
  onBytes(0);
  await files.writeChunks(ZIP, [await source.getBundle(manifest, onBytes)]);

  const zip = await files.readBytes(ZIP);
  if ((await sha256(zip)) !== manifest.sha256.toLowerCase()) throw new ContentError('badHash');

  // By way of a file, because the device decodes UTF-8 many times faster than JavaScript does.
  const bytes = unpack(zip, (fraction) => report({ step: 'unpacking', fraction }));
  await files.writeChunks(UNPACKED, bytes);
  const content = await validate(await files.readText(UNPACKED), (fraction) =>
    report({ step: 'checking', fraction }),
  );

  const edition = { manifest, content };
  await shelve(edition);
  return edition;
}
