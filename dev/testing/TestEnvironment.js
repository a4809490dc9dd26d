const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Runs each test in German time, and lets it call the global `setTimeZone(name)`. */
module.exports = class TestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // A test's own process.env is a copy, and assigning to it does not reach Date.
    this.global.setTimeZone = name => {
      process.env.TZ = name;
    };
    this.global.setTimeZone('Europe/Berlin');
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      this.global.setTimeZone('Europe/Berlin');
    }
  }
};
