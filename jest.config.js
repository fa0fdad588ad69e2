const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Tests run in a device zone that differs from every project zone that they use.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = ['@noble', '@shopify/flash-list'];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/(build|dist|dev|server)/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
};
