import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';

import { ContentError } from '@/lib/errors';
import { CONTENT_LIMITS } from '@/lib/limits';

import { tooLarge } from './checks';
import { TIMEOUT_MS, type OnBytes } from './source';

interface Options {
  limit: 'manifest' | 'zip';
  /** With this, the time limit starts again whenever bytes arrive. */
  onBytes?: OnBytes;
  config?: AxiosRequestConfig;
}

/** A GET with a time limit of our own: axios's is total time on Android, and idle time on iOS. */
export async function getBytes(url: string, { limit, onBytes, config }: Options) {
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
      ...config,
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
    if (data.byteLength <= CONTENT_LIMITS[limit]) return new Uint8Array(data);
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
  throw tooLarge(limit);
}
