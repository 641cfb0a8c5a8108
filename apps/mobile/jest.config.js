const UNTRANSPILED_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|csv-stringify';

function createProject(platform) {
  const { watchPlugins: _watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: ['@babel/plugin-transform-dynamic-import'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    ...preset,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    // Slow tests whose result does not depend on the platform run once, on Android.
    testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.'],
    testEnvironment: '<rootDir>/test/environment.js',
    // The `es6` entry exports only an ES module, which Jest cannot resolve. `core` is the same source.
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^(libphonenumber-js/core)/es6$': '$1',
    },
    transform: { '\\.(mjs|[jt]sx?)$': ['babel-jest', babelOptions], ...preset.transform },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES}|.*\\.mjs$)`],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  silent: true,
  testTimeout: 120_000,
  // The Firestore SDK keeps its gRPC channel open.
  forceExit: true,
};
