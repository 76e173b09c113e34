const UNBUILT_PACKAGES =
  'react-native|@react-native|@react-navigation|expo|@expo|nativewind|@gorhom|@shopify|uuid|intl-pluralrules';

module.exports = {
  testTimeout: 180_000,
  maxWorkers: 2,
  // The query cache keeps timers for minutes after the last screen has gone.
  forceExit: true,
  globalSetup: '<rootDir>/tests/support/start-server.js',
  globalTeardown: '<rootDir>/tests/support/stop-server.js',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: ['<rootDir>/tests/support/native-modules.js'],
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
    transformIgnorePatterns: [`/node_modules/(?!${UNBUILT_PACKAGES})`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/tests/support/no-styles.js',
      '^@/(.*)$': '<rootDir>/$1',
      // A phone's XMLHttpRequest is native, so here axios goes through Node.
      '^axios$': require.resolve('axios'),
    },
  })),
};
