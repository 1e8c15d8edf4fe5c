const NativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");

/** Keeps Node's networking within reach, since the presets replace it with stubs. */
module.exports = class extends NativeEnvironment {
  constructor(...args) {
    super(...args);
    this.global.nodeNetworking = { fetch, FormData, Blob, AbortController };
  }
};
