const ESM_PACKAGES = '@?react-native|@?expo|standard-navigation|burnt|unicode-segmenter|@op-engineering|@scure|uuid';

module.exports = {
  testTimeout: 120_000,
  // A test that fails midway can leave its server or the app's timers running, which must not hang the run.
  forceExit: true,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.jest.tsx'],
    setupFilesAfterEnv: ['<rootDir>/testing/native-libraries.js'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    modulePathIgnorePatterns: ['<rootDir>/(dist|\\.expo)/'],
    transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}))`],
  })),
};
