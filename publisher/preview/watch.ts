import { once } from 'node:events';
import { basename, resolve } from 'node:path';

import { watch } from 'chokidar';
import debounce from 'lodash/debounce';

import { isClutter } from '../files';
import { messageFor } from '../problems';

/** Saving one file often comes as several events. */
const SETTLE_MS = 150;

/**
 * Does the work now, and again after each change: never twice at once, and always once more if a
 * change came meanwhile. The work may name further paths to watch.
 */
export async function onEachChange(paths: string[], work: () => Promise<string[]>) {
  const watched = new Set(paths.map((path) => resolve(path)));
  const ignored = (path: string) =>
    !watched.has(resolve(path)) && (isClutter(basename(path)) || basename(path) === 'node_modules');
  const watcher = watch([...watched], { ignoreInitial: true, ignored });
  let latest = Promise.resolve();
  let isQueued = false;

  function run() {
    if (isQueued) return;
    isQueued = true;
    latest = latest.then(async () => {
      isQueued = false;
      for (const path of (await work()).map((path) => resolve(path))) {
        if (!watched.has(path)) watcher.add(path);
        watched.add(path);
      }
    });
  }

  await once(watcher, 'ready');
  watcher.on('all', debounce(run, SETTLE_MS));
  watcher.on('error', (error) => console.error(messageFor(error)));
  run();
  await latest;
}
