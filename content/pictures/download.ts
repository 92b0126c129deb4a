import { ContentError, isDiskFull } from '@/lib/errors';
import { files } from '@/platform/files';
import type { KeptFile } from '@/platform/files.types';

import { TIMEOUT_MS } from '../source';
import { cancelled } from './sharedWork';

/** How WebP, PNG, JPEG, GIF, AVIF and SVG files begin. */
const SIGNATURES = /^(RIFF|\x89PNG|\xFF\xD8\xFF|GIF8|[^]{4}ftyp)|^(?![^]*<html)[^]*<svg/i;

/** Object stores answer 403 for a file that is not there. */
const ABSENT = [403, 404, 410];

/** A Wi-Fi sign-in page comes with status 200, and must not be kept as a tile for ever. */
function inspect(head: Uint8Array) {
  if (!SIGNATURES.test(String.fromCharCode(...head))) throw new ContentError('notContent');
}

/** Fetches a picture into a file. Gives nothing when the host has no such picture. */
export async function downloadPicture(
  url: string,
  path: string,
  signal: AbortSignal,
): Promise<KeptFile | undefined> {
  if (signal.aborted) throw cancelled();
  const request = new AbortController();
  const stop = () => request.abort();
  const clock = setTimeout(stop, TIMEOUT_MS);
  signal.addEventListener('abort', stop);
  try {
    const outcome = await files.download(url, path, { signal: request.signal, inspect });
    if (typeof outcome !== 'number') return outcome;
    if (ABSENT.includes(outcome)) return undefined;
    throw new ContentError('refused', { detail: `(HTTP ${outcome})` });
  } catch (cause) {
    if (cause instanceof ContentError || signal.aborted) throw cause;
    if (request.signal.aborted) throw new ContentError('timeout');
    throw new ContentError(isDiskFull(cause) ? 'diskFull' : 'unreachable', { cause });
  } finally {
    clearTimeout(clock);
  }
}
