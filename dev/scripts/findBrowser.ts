import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome.exe',
];

export const NO_BROWSER =
  'No Chromium was found. Install it (apt install chromium), or set CHROMIUM_PATH to any Chrome or Chromium.';

/** Playwright's launch options for the Chromium in CHROMIUM_PATH or on PATH, if there is one. */
export function findBrowser() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!executablePath) return undefined;
  const quiet = ['background-networking', 'component-update', 'sync', 'quic'];
  return { executablePath, args: quiet.map((feature) => `--disable-${feature}`) };
}
