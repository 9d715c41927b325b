const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { WebSocket } = require('ws');

/** jest-expo stubs `fetch`, and Node 20 has no `WebSocket`: this hands in working ones. */
module.exports = class NetworkEnvironment extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.nodeNetwork = { fetch, WebSocket };
  }
};
