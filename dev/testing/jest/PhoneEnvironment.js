import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

import './disableKeepAlive.js';
import { withTimeZone } from './withTimeZone.js';

/**
 * Adds the global `importInNode(specifier)`, which loads a module outside Jest's sandbox: server
 * code does not run under React Native's module resolution.
 */
export default class PhoneEnvironment extends withTimeZone(ReactNativeEnvironment) {
  #timers = [];

  async setup() {
    await super.setup();
    this.global.importInNode = (specifier) => import(specifier);
    this.global.setTimeout = (...args) => {
      const timer = setTimeout(...args);
      this.#timers.push(timer);
      return timer;
    };
  }

  // Firebase leaves its 30 s timeout running after a failed request, which keeps Jest from exiting.
  async teardown() {
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }
}
