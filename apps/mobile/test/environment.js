const { TestEnvironment } = require('jest-environment-node');

/** React Native's environment, plus Node's networking so that tests reach the emulators. */
module.exports = class extends TestEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
