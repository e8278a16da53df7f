import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

import './disableKeepAlive.js';
import { withTimeZone } from './withTimeZone.js';

/**
 * Adds the global `importInNode(specifier)`, which loads a module outside Jest's sandbox: server
 * code does not run under React Native's module resolution.
 */
export default class PhoneEnvironment extends withTimeZone(ReactNativeEnvironment) {
  async setup() {
    await super.setup();
    this.global.importInNode = (specifier) => import(specifier);
  }
}
