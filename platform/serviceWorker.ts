// The web build's service worker, which is bundled on its own. It answers for the app's files and
// nothing else, so content always comes from its host.
import { clientsClaim } from 'workbox-core';
import { precacheAndRoute, PrecacheFallbackPlugin, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const APP_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

const NETWORK_TIMEOUT_SECONDS = 1.5;

const refuseErrors = {
  async fetchDidSucceed({ response }: { response: Response }) {
    if (response.status >= 400) throw new Error(`HTTP ${response.status}`);
    return response;
  },
};

// The page comes from the host whenever that answers, so a new release shows on the next load.
const page = new NetworkOnly({
  networkTimeoutSeconds: NETWORK_TIMEOUT_SECONDS,
  plugins: [refuseErrors, new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});

// The first route that matches wins.
registerRoute(new NavigationRoute(page));
precacheAndRoute(APP_FILES);

void skipWaiting();
clientsClaim();
