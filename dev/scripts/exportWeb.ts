import { run } from './run';
import { writeServiceWorker } from './serviceWorker';
import { unlessUnchanged } from './unlessUnchanged';

export const WEB_BUILD = '.cache/web';

const FOLDERS = 'app assets components constants content hooks lib map platform public store';
const FILES = 'index.ts app.json app.config.js babel.config.js metro.config.js package-lock.json';

/** Exports the production web app, without any content. */
export async function exportWebTo(folder: string, settings: Record<string, string> = {}) {
  const command = `expo export --platform web --output-dir ${folder}`;
  if (!run(command, { EXPO_OFFLINE: '1', ...settings })) throw new Error('The web export failed.');
  await writeServiceWorker(folder);
}

/**
 * The build that tests, benchmarks and previews share. It reads the content beside it, whatever host
 * the environment or a .env file names. Returns its folder.
 */
export async function exportWeb(): Promise<string> {
  const inputs = `${FOLDERS} ${FILES} dev/scripts/serviceWorker.ts`.split(' ');
  const unset = { EXPO_PUBLIC_MANIFEST_URL: '', EXPO_PUBLIC_CONTENT_SOURCE: '' };
  await unlessUnchanged({ output: WEB_BUILD, inputs }, () => exportWebTo(WEB_BUILD, unset));
  return WEB_BUILD;
}

if (require.main === module) void exportWeb();
