import { ContentError } from '@/lib/errors';
import { servedFrom } from '@/platform/servedFrom';

/** Throws when there is none that this build can use: a store build has no origin to look on. */
export function manifestUrl(): string {
  if (globalThis.isSecureContext === false) throw new ContentError('insecure');
  const beside = __DEV__ ? '/sample-world/manifest.json' : '/content/manifest.json';
  try {
    return new URL(process.env.EXPO_PUBLIC_MANIFEST_URL || beside, servedFrom()).href;
  } catch (cause) {
    throw new ContentError('noHost', { cause });
  }
}
