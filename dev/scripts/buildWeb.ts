import { cpSync } from 'node:fs';

import { buildSampleWorld } from '../world/build';
import { exportWebTo } from './exportWeb';

async function buildWeb() {
  await exportWebTo('dist');
  cpSync(await buildSampleWorld(), 'dist/content', { recursive: true });
  console.log(
    'The site is in dist/. Serve index.html for any path outside /content/ that is no file.',
  );
}

void buildWeb();
