import { mkdtempSync, rmSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import { join } from 'node:path';

import once from 'lodash/once';

/** This run's own folder, removed when it ends. */
export const temporaryFolder = once(() => {
  const folder = mkdtempSync(join(tmpdir(), 'wildmark-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
  // Left to a signal, the process would end without its exit handlers.
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => process.exit(128 + constants.signals[signal]));
  }
  return folder;
});
