export const MEGABYTE = 1024 * 1024;

/** Sizes in bytes past which the app refuses content, and the publisher refuses to write it. */
export const CONTENT_LIMITS = {
  manifest: 1 * MEGABYTE,
  zip: 32 * MEGABYTE,
  unpacked: 96 * MEGABYTE,
} as const;
