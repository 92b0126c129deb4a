import Constants from 'expo-constants';

/** The origin that the app's code came from: Metro in development, and none in a store build. */
export function servedFrom(): string | undefined {
  const host = Constants.expoConfig?.hostUri;
  return host && `http://${host}`;
}
