// Packages that ship source or ES modules, which Jest has to compile.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@reduxjs',
  '@scure',
  '@noble',
  'cryptocurrency-icons',
  'd3-',
  'immer',
  'internmap',
  'react-redux',
  'uuid',
];

const project = platform => ({
  displayName: platform,
  rootDir: __dirname,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  roots: ['<rootDir>/test'],
  resolver: '<rootDir>/test/support/resolver.js',
  testEnvironment: '<rootDir>/test/support/environment.mjs',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/support/native/index.js',
    '<rootDir>/test/support/eachTest.js',
  ],
  moduleNameMapper: {
    'material-design-icons$':
      '@react-native-vector-icons/material-design-icons/static',
  },
  transform: {'^.+\\.(js|mjs|ts|tsx)$': '<rootDir>/test/support/transform.js'},
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED.join('|')})`,
    '/testing/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 120_000,
};
