/** The address that the app's code came from: Metro in development, and none in a release. */
export function servedFrom(): string | undefined {
  // Unlike the config's `hostUri`, a debug build knows this as well as Expo Go does.
  return __DEV__ ? import.meta.url : undefined;
}
