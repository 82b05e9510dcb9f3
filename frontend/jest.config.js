const SOURCE = '\\.[jt]sx?$';

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = preset.transform[SOURCE];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/phone/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
    transform: { [SOURCE]: [transformer, { ...options, plugins: ['dynamic-import-node'] }] },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|@react-navigation|@rn-primitives|@shopify|standard-navigation)',
      // Published ready to run, or part of Babel itself.
      '/node_modules/(react-native-css-interop/dist/(?!doctor)|react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  globalSetup: '<rootDir>/test/phone/support/start-backstage.js',
  globalTeardown: '<rootDir>/test/phone/support/stop-backstage.js',
  maxWorkers: 2,
  testTimeout: 240_000,
  watchman: false,
};
