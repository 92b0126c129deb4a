import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { manifestSchema, type Manifest } from '@/lib/schema';

import { isFolder } from '../files';
import { reasonOf, Refusal } from '../problems';
import { unpackBundle } from './bundle';
import { MANIFEST_FILE } from './manifest';

/** Web apps have a manifest.json too, and one of those must never be replaced. */
export async function previousManifest(out: string): Promise<Manifest | undefined> {
  if (existsSync(out) && !isFolder(out)) throw new Refusal(`${out} is a file, not a folder.`);
  const path = join(out, MANIFEST_FILE);
  if (!existsSync(path)) return undefined;
  const text = await readFile(path, 'utf8');
  try {
    return manifestSchema.parse(JSON.parse(text));
  } catch {
    throw new Refusal(`${path} is not a Wildmark manifest. Move it, or publish to another folder.`);
  }
}

export async function previousContent(out: string, manifest?: Manifest) {
  if (!manifest) return undefined;
  const { bundleUrl } = manifest;
  try {
    return unpackBundle(await readFile(join(out, bundleUrl)));
  } catch (error) {
    throw new Refusal(
      `The previous release's bundle cannot be read (${reasonOf(error)}), so there is no telling ` +
        `which ids this one drops. Restore ${bundleUrl}, or publish with --drop-ids.`,
    );
  }
}
