import type { AxiosRequestConfig } from 'axios';

/** Takes a request past HTTP caches. A phone's requests have no cache mode, so the address varies. */
export const uncached = (): AxiosRequestConfig => ({
  params: { at: Date.now() },
  headers: { 'Cache-Control': 'no-cache' },
});
