/** Returns jest-expo's mock of a native module. Each importer gets only a wrapper around it. */
export function getNativeModuleMock(moduleName) {
  return jest.requireActual('expo-modules-core').requireNativeModule(moduleName);
}
