/** Packages whose React Native entry point is an ES module, which Jest must transform. */
const ESM_PACKAGE_PREFIXES = [
  '@expo',
  '@formatjs',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'expo',
  'immer',
  'quickselect',
  'rbush',
  'react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGE_PREFIXES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  clearMocks: true,
  testTimeout: 60_000,
};
