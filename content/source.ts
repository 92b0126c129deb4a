import type { Manifest } from '@/lib/schema';

/** Bytes so far, and in all if the host says. */
export type OnBytes = (received: number, total: number | undefined) => void;

/** Everything that the app asks of a content host. Failures are `ContentError`s. */
export interface ContentSource {
  getManifest(): Promise<Manifest>;
  /** The zip that a manifest names, not yet verified. */
  getBundle(manifest: Manifest, onBytes: OnBytes): Promise<Uint8Array<ArrayBuffer>>;
  tileUrl(z: number, x: number, y: number, tileVersion: string): string;
  /** Nothing, for a key that would lead out of the host's images folder. */
  imageUrl(imageKey: string): string | undefined;
}

export const TIMEOUT_MS = 20_000;
