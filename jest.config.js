const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'p-limit',
  'yocto-queue',
];

const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The source, as Metro takes it. In the compiled copy, worklets capture all of React Native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  modulePathIgnorePatterns: ['<rootDir>/(dist|build|\\.cache)/'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')}))`],
};

const nodeOnly = ['lib', 'publisher', 'dev', 'test/release'];

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', ...nodeOnly.map((folder) => `<rootDir>/${folder}/`)],
  setupFiles: ['<rootDir>/test/setup/device.ts'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/interface.ts'],
  transform: {
    // Render counts mean something only when the code is compiled as it is for the app.
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
    ],
  },
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: nodeOnly.map((folder) => `<rootDir>/${folder}/**/*.test.ts`),
    },
    phone('ios'),
    phone('android'),
  ],
};
