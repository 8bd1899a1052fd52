const {testEnvironment} = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

const HOST_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

const setTimeZone = timeZone => {
  process.env.TZ = timeZone;
};

/** Adds the global `setTimeZone`: a test only has a copy of `process.env`, which `Date` ignores. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = setTimeZone;
  }

  async teardown() {
    setTimeZone(HOST_TIME_ZONE);
    await super.teardown();
  }
};
