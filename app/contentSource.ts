import { createHttpSource } from '@/content/httpSource';
import { manifestUrl } from '@/content/manifestUrl';
import type { ContentSource } from '@/content/source';

/** The source that the build's settings name. */
export function chooseContentSource(): ContentSource {
  if (process.env.EXPO_PUBLIC_CONTENT_SOURCE === 'stand-in') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- unlike an import, it is dropped from builds without the setting
    return require('@/test/standIn').standIn;
  }
  return createHttpSource(manifestUrl());
}
