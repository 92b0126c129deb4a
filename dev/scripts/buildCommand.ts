import { chmodSync } from 'node:fs';

import { buildSync } from 'esbuild';

const outfile = 'build/wildmark.mjs';

buildSync({
  entryPoints: ['publisher/main.ts'],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  packages: 'external',
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
});
chmodSync(outfile, 0o755);
