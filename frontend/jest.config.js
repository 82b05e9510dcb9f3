const SOURCE = '\\.[jt]sx?$';

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [, options] = preset.transform[SOURCE];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/phone/*.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
    transform: {
      [SOURCE]: [
        '<rootDir>/test/compile-once/jest-transformer.js',
        { caller: { ...options.caller, engine: 'hermes' }, plugins: ['dynamic-import-node'] },
      ],
    },
    // Looking up a global is slow in Jest's sandbox, and React does it at every step.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Symbol'],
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
  // In one process the two platforms share what is compiled.
  maxWorkers: 1,
  testTimeout: 240_000,
  watchman: false,
};
