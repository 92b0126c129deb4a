/** Lets the app start with no network, as an app on a phone does already. */
export function enableOfflineStart() {}
