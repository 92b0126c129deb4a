// npm runs this after every install in the checkout, and before it packs the package.
import './buildCommand';

import { cpSync, rmSync } from 'node:fs';

import { PACKED } from '@/publisher/preview/builtIn';

// An install from git never runs `prepack`. It runs this twice, and sets the second variable only
// in the run that packs.
const isPacking = process.env.npm_command === 'pack' || process.env.npm_package_resolved;

function pack(folder: string, destination: string) {
  rmSync(destination, { recursive: true, force: true });
  cpSync(folder, destination, { recursive: true });
}

/** What `wildmark preview` serves. */
async function packPreview() {
  const { exportWeb } = await import('./exportWeb');
  const { buildSampleWorld } = await import('@/dev/world/build');
  pack(await exportWeb(), PACKED.app);
  pack(await buildSampleWorld(), PACKED.sample);
}

if (isPacking) void packPreview();
