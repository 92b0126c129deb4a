import { build } from 'esbuild';
import { join } from 'node:path';
import { getManifest } from 'workbox-build';

/** Adds a service worker to an exported web build. Any change to the build changes the worker. */
export async function writeServiceWorker(directory: string) {
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: directory,
    globPatterns: ['**'],
    // In place of the default, which would leave out the fonts under assets/node_modules.
    globIgnores: ['content/**', 'metadata.json', 'service-worker.js', '**/*.map'],
    // A name with a hash in it can come from the browser's cache, where the page just put it.
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: ['platform/serviceWorker.ts'],
    outfile: join(directory, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: { APP_FILES: JSON.stringify(manifestEntries) },
  });
}
