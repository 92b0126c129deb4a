import { chmodSync } from 'node:fs';

import { buildSync } from 'esbuild';

import { dependencies } from '@/package.json';

// Node cannot import these as they are named: paths without an extension, and a JSON file.
const BUNDLED = ['lodash', '@expo/vector-icons'];

const outfile = 'build/wildmark.mjs';

buildSync({
  entryPoints: ['publisher/main.ts'],
  outfile,
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies).filter((name) => !BUNDLED.includes(name)),
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
});
chmodSync(outfile, 0o755);
