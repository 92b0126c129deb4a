import SourceCode from 'react-native/Libraries/NativeModules/specs/NativeSourceCode';

import { manifestUrl } from './manifestUrl';

const loadCodeFrom = (scriptURL: string) =>
  jest.spyOn(SourceCode, 'getConstants').mockReturnValue({ scriptURL });

afterEach(() => jest.restoreAllMocks());

it('finds the sample world on the Metro that served a debug build', () => {
  loadCodeFrom('http://metro.example:8081/.expo/.virtual-metro-entry.bundle?platform=ios&dev=true');
  expect(manifestUrl()).toBe('http://metro.example:8081/sample-world/manifest.json');
});

it('says that a release without the setting has no content server', () => {
  loadCodeFrom('assets://index.android.bundle');
  jest.replaceProperty(globalThis, '__DEV__', false);
  expect(manifestUrl).toThrow('This build has no content server');
});
