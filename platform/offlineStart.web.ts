import noop from 'lodash/noop';

export function enableOfflineStart() {
  // Only an exported build has a worker. Without one, the app still runs while it is online.
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(noop);
}
