import axios, { isAxiosError } from 'axios';

import { ContentError } from '@/lib/errors';
import { CONTENT_LIMITS } from '@/lib/limits';
import { uncached } from '@/platform/uncached';

import { tooLarge } from './checks';
import { TIMEOUT_MS, type OnBytes } from './source';

type Limit = 'manifest' | 'zip';

/** A GET with a time limit of our own: axios's is total time on Android, and idle time on iOS. */
async function request(url: string, limit: Limit, onBytes?: OnBytes) {
  const controller = new AbortController();
  let stoppedFor: ContentError | undefined;
  let started = false;

  const stop = (reason: ContentError) => {
    stoppedFor ??= reason;
    controller.abort();
  };
  const startClock = () => setTimeout(() => stop(new ContentError('timeout')), TIMEOUT_MS);
  let clock = startClock();

  try {
    const { data } = await axios.get<ArrayBuffer>(url, {
      ...uncached(url),
      responseType: 'arraybuffer',
      signal: controller.signal,
      onDownloadProgress({ loaded, total }) {
        started ||= loaded > 0;
        if (Math.max(loaded, total ?? 0) > CONTENT_LIMITS[limit]) stop(tooLarge(limit));
        if (!onBytes || controller.signal.aborted) return;
        clearTimeout(clock);
        clock = startClock();
        onBytes(loaded, total);
      },
    });
    return new Uint8Array(data);
  } catch (cause) {
    if (stoppedFor) throw stoppedFor;
    const status = (isAxiosError(cause) && cause.response?.status) || 0;
    if (status >= 300) throw new ContentError('refused', { detail: `(HTTP ${status})`, cause });
    throw new ContentError(started ? 'interrupted' : 'unreachable', { cause });
  } finally {
    // Progress is throttled, so a last report can come after the end.
    controller.abort();
    clearTimeout(clock);
  }
}

const isWebPage = (bytes: Uint8Array) =>
  /^(\xEF\xBB\xBF)?\s*</.test(String.fromCharCode(...bytes.subarray(0, 256)));

/** With `onBytes`, the time limit starts again whenever bytes arrive. */
export async function getBytes(url: string, limit: Limit, onBytes?: OnBytes) {
  const bytes = await request(url, limit, onBytes);
  if (bytes.length > CONTENT_LIMITS[limit]) throw tooLarge(limit);
  if (isWebPage(bytes)) throw new ContentError('notContent');
  return bytes;
}
