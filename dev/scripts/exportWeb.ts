import pickBy from 'lodash/pickBy';

import { run } from './run';
import { writeServiceWorker } from './serviceWorker';
import { unlessUnchanged } from './unlessUnchanged';

export const WEB_BUILD = '.cache/web';

const FOLDERS = 'app assets components constants content hooks lib map platform public store';
const FILES =
  'index.ts app.json app.config.js babel.config.js metro.config.js package-lock.json .env .env.local';

/** The production web app, without any content. Returns its folder. */
export async function exportWeb(): Promise<string> {
  const inputs = `${FOLDERS} ${FILES} dev/scripts/serviceWorker.ts`.split(' ');
  const settings = pickBy(process.env, (_, name) => name.startsWith('EXPO_PUBLIC_'));
  await unlessUnchanged({ output: WEB_BUILD, inputs, settings }, async () => {
    if (!run(`expo export --platform web --output-dir ${WEB_BUILD}`, { EXPO_OFFLINE: '1' })) {
      throw new Error('The web export failed.');
    }
    await writeServiceWorker(WEB_BUILD);
  });
  return WEB_BUILD;
}

if (require.main === module) void exportWeb();
