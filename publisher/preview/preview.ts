import { cpSync } from 'node:fs';
import { join } from 'node:path';

import compact from 'lodash/compact';

import type { SourceOptions } from '../check';
import { isWithin } from '../files';
import { messageFor } from '../problems';
import { publish } from '../publish';
import { rootOf } from '../source/layout';
import { SETTINGS_FILE } from '../source/settings';
import { temporaryFolder } from '../temporary';
import { showProgress } from '../terminal/progress';
import { describeRelease } from '../terminal/summary';
import { startServer } from './server';
import { onEachChange } from './watch';

interface PreviewOptions extends SourceOptions {
  /** The folder of the web app. */
  app: string;
  port: number;
  source?: string;
  /** A site to start from. */
  published?: string;
}

/** Runs until the process is stopped. Gives its address once there is something to see. */
export async function startPreview({ app, port, source, published, ...options }: PreviewOptions) {
  const root = temporaryFolder();
  const site = join(root, 'content');
  if (published) cpSync(published, site, { recursive: true });
  const server = await startServer(app, root, port);
  if (source === undefined) return server.url;

  const settings = join(rootOf(source), SETTINGS_FILE);
  await onEachChange(compact([source, settings, options.map, options.pictures]), async () => {
    const onProgress = showProgress();
    try {
      const draft = { ...options, isDraft: true, dropIds: true, onProgress };
      const release = await publish(source, site, draft).finally(onProgress.stop);
      console.log(describeRelease(release));
      server.announce({ version: release.manifest.version });
      return release.inputs.filter((path) => !isWithin(source, path));
    } catch (error) {
      console.error(messageFor(error));
      server.announce({ failure: messageFor(error) });
      return [];
    }
  });
  return server.url;
}
