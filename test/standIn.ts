import { TIMEOUT_MS, type ContentSource } from '@/content/source';
import { ContentError } from '@/lib/errors';
import type { Manifest } from '@/lib/schema';
import { sha256 } from '@/platform/digest';

import { manifest, world } from './fixtures/world';
import { zipOf } from './support/bundle';

type Fault = 'hang' | 'fail' | 'badHash';

const GREEN_PIXEL =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWOYu7sKAAPLAdMkjJbYAAAAAElFTkSuQmCC';

const fresh = () => ({
  content: world as unknown,
  manifest,
  fault: process.env.EXPO_PUBLIC_STAND_IN_FAULT as Fault | undefined,
});

let state = fresh();
const calls = { manifest: 0, bundle: 0 };

async function answer(call: 'manifest' | 'bundle') {
  calls[call] += 1;
  if (state.fault === 'fail') throw new ContentError('unreachable');
  if (state.fault === 'hang') {
    await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS).unref?.());
    throw new ContentError('timeout');
  }
  return zipOf(state.content);
}

const source: ContentSource = {
  async getManifest() {
    const zip = await answer('manifest');
    const hash = state.fault === 'badHash' ? 'f'.repeat(64) : await sha256(zip);
    return { ...state.manifest, sha256: hash };
  },
  async getBundle(_, onBytes) {
    const zip = await answer('bundle');
    onBytes(zip.length, zip.length);
    return zip;
  },
  tileUrl: () => GREEN_PIXEL,
  imageUrl: () => GREEN_PIXEL,
};

/** A content host in memory, which EXPO_PUBLIC_CONTENT_SOURCE=stand-in puts in the real one's place. */
export const standIn = {
  ...source,
  /** Serves other content from now on. An installed app takes it only under another version. */
  publish(content: unknown, changes: Partial<Manifest> = {}) {
    state = { ...state, content, manifest: { ...manifest, ...changes } };
  },
  /** With no fault, it works again. */
  setFault(fault?: Fault) {
    state.fault = fault;
  },
  calls,
  reset() {
    state = fresh();
    Object.assign(calls, { manifest: 0, bundle: 0 });
  },
};
