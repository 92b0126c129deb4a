import { servedFrom } from '@/platform/servedFrom';

export function manifestUrl(): string {
  const origin = servedFrom();
  const setting = process.env.EXPO_PUBLIC_MANIFEST_URL;
  if (!setting && !origin) {
    throw new Error(
      'This build has no content host. Set EXPO_PUBLIC_MANIFEST_URL and build again.',
    );
  }
  const beside = __DEV__ ? '/sample-world/manifest.json' : '/content/manifest.json';
  return new URL(setting || beside, origin).href;
}
