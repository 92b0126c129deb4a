import { createHttpSource } from '@/content/httpSource';
import type { ContentSource } from '@/content/source';

import { resetDevice } from './device';
import { startHost, type Host } from './host';

/** Gives each Jest test in the file a fresh device and a real host, in place of the stand-in. */
export function withLiveHost() {
  const live = {} as { host: Host; source: ContentSource };
  beforeEach(async () => {
    await resetDevice();
    live.host = await startHost();
    live.source = createHttpSource(live.host.manifestUrl);
    process.env.EXPO_PUBLIC_CONTENT_SOURCE = '';
    process.env.EXPO_PUBLIC_MANIFEST_URL = live.host.manifestUrl;
  });
  afterEach(async () => {
    jest.useRealTimers();
    await live.host.close();
  });
  return live;
}

/** Stops `setTimeout` and `Date`, while sockets go on working. */
export const stopTheClock = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

/** Waits in real time, also while the clock is stopped. */
export async function until(condition: () => unknown) {
  while (!condition()) await require('node:timers/promises').setTimeout(5);
}
