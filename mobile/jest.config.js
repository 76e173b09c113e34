module.exports = {
  testTimeout: 90_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  })),
};
