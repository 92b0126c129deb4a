// An installed package brings the web app and the sample world as files. A checkout has the
// scripts that make them instead, which skip whatever is already up to date.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { Refusal } from '../problems';

export const PACKED = { app: 'build/web', sample: 'build/sample-world' };

/** Says whether the script was there to be run. */
function runInCheckout(root: string, script: string): boolean {
  if (!existsSync(join(root, script))) return false;
  const command = ['--import', 'tsx', script];
  const { status } = spawnSync(process.execPath, command, { cwd: root, stdio: 'inherit' });
  if (status !== 0) throw new Refusal(`${script} failed.`);
  return true;
}

export function findApp(root: string): string {
  return join(root, runInCheckout(root, 'dev/scripts/exportWeb.ts') ? '.cache/web' : PACKED.app);
}

export function findSample(root: string): { published: string; source?: string } {
  if (!runInCheckout(root, 'dev/world/run.ts')) return { published: join(root, PACKED.sample) };
  return { published: join(root, '.cache/sample-world'), source: join(root, 'dev/world/source') };
}
