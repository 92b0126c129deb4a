import { cpSync, rmSync } from 'node:fs';

import { buildSampleWorld } from '../world/build';
import { exportWeb } from './exportWeb';

async function buildWeb() {
  const app = await exportWeb();
  const content = await buildSampleWorld();
  rmSync('dist', { recursive: true, force: true });
  cpSync(app, 'dist', { recursive: true });
  cpSync(content, 'dist/content', { recursive: true });
  console.log(
    'The site is in dist/. Serve index.html for any path outside /content/ that is no file.',
  );
}

void buildWeb();
