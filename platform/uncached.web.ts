import type { AxiosRequestConfig } from 'axios';

/** A Cache-Control header of our own would make a host on another origin answer a preflight. */
export const uncached = (): AxiosRequestConfig => ({
  adapter: 'fetch',
  fetchOptions: { cache: 'no-store' },
  headers: { 'User-Agent': false },
});
