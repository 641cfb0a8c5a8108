const { getDefaultConfig } = require('expo/metro-config');

/** The first screen loads these anyway, and an inlined `require` costs bytes and time at every use. */
const EAGER_IMPORTS = [
  'react',
  'react/jsx-dev-runtime',
  'react/jsx-runtime',
  'react-native',
  'i18next',
  '@goreto/core/startup',
  '../../components',
  '../../theme',
];

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = async () => ({
  transform: {
    // Babel's module transform is smaller: Expo's own adds a getter function for every export.
    experimentalImportSupport: false,
    // Evaluates a module when it is first used instead of at start-up.
    inlineRequires: true,
    nonInlinedRequires: EAGER_IMPORTS,
  },
});

module.exports = config;
