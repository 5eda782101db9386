const {testEnvironment} = require('@react-native/jest-preset');

const ReactNativeEnvironment = require(testEnvironment);

/**
 * On a phone, an app's timers end with its process. Here they would keep the
 * worker alive: Firestore starts one of 45 seconds whenever it closes a stream,
 * and offers no way to cancel it. So they end with the test file, as in jsdom.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timers = new Set();

  async setup() {
    await super.setup();
    this.global.setTimeout = (callback, delay, ...args) => {
      const timer = setTimeout(() => {
        this.timers.delete(timer);
        callback(...args);
      }, delay);
      this.timers.add(timer);
      return timer;
    };
  }

  async teardown() {
    await super.teardown();
    this.timers.forEach(timer => clearTimeout(timer));
  }
};
