const { transformer } = require('@goreto/mobile/metro.config');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = transformer.getTransformOptions;

module.exports = config;
