const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Tests run in a device zone that differs from every project zone that they use.
process.env.TZ = 'America/New_York';

const UNTRANSPILED_PACKAGES = ['@noble', '@shopify/flash-list'];
// These builds are plain CommonJS already, and transforming them slows a run without a cache.
const PRECOMPILED_FILES = '/node_modules/react-native-[^/]+/lib/commonjs/.+\\.js$';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/(build|dist|dev|server)/'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    clearMocks: true,
    transformIgnorePatterns: [
      PRECOMPILED_FILES,
      ...transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ),
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
