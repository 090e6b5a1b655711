/* eslint-env node */
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives tests `setProcessTimezone`. Their own `process.env` is a copy, where `TZ` has no effect. */
module.exports = class TimezoneEnvironment extends ReactNativeEnvironment {
  originalTimezone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimezone = (timezone) => {
      process.env.TZ = timezone;
    };
  }

  async teardown() {
    if (this.originalTimezone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.originalTimezone;
    }
    await super.teardown();
  }
};
