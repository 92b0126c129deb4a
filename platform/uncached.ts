import type { AxiosRequestConfig } from 'axios';

/**
 * Takes a request past HTTP caches. A phone's requests have no cache mode, so the address varies,
 * unless it has a query already, which may be signed.
 */
export const uncached = (url: string): AxiosRequestConfig => ({
  params: url.includes('?') ? undefined : { at: Date.now() },
  headers: { 'Cache-Control': 'no-cache' },
});
