jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-file-system', () => require('../fakes/expoFileSystem'));
jest.mock('expo-crypto', () => require('../fakes/expoCrypto'));

// Jest has no XMLHttpRequest, so real requests go through axios's build for Node.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

process.env.EXPO_PUBLIC_CONTENT_SOURCE = 'stand-in';
