// Packages that ship ES modules or uncompiled source.
const UNCOMPILED =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@reduxjs|react-redux|immer|uuid|gifted-charts-core';

function project(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNCOMPILED}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    testPathIgnorePatterns: ['/node_modules/', '/dist/'],
  };
}

module.exports = { projects: [project('android'), project('ios')], testTimeout: 480_000 };
