// Packages that publish ES modules or Flow, which Babel must transform.
const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@?firebase',
  '@gorhom',
  '@shopify',
  'kdbush',
  'supercluster',
  'standard-navigation',
];

function createPhoneProject(platform, testOptions) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/dev/testing/jest/PhoneEnvironment.js',
    setupFiles: ['<rootDir>/dev/testing/jest/mockNativeModules.js'],
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/jest/seedPropertyTests.js',
      '<rootDir>/dev/testing/jest/configureTestingLibrary.js',
    ],
    transform: {
      '\\.[jt]sx?$': createBabelTransform(platform),
      '\\.mjs$': createBabelTransform(platform),
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    ...testOptions,
  };
}

function createBabelTransform(platform) {
  const caller = { name: 'metro', bundler: 'metro', engine: 'hermes', platform };
  return ['babel-jest', { presets: ['expo/internal/babel-preset'], caller }];
}

const serverProject = {
  displayName: 'node',
  testEnvironment: '<rootDir>/dev/testing/jest/NodeEnvironment.js',
  testMatch: ['<rootDir>/functions/**/*.test.js', '<rootDir>/**/*.node.test.js'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jest/seedPropertyTests.js'],
  transform: {
    '\\.js$': [
      'babel-jest',
      { presets: [['@babel/preset-env', { targets: { node: 'current' } }]] },
    ],
  },
};

// Without this, Expo replaces Node's fetch with a native one that Jest cannot run.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

export default {
  globalSetup: '<rootDir>/dev/testing/jest/globalSetup.js',
  maxWorkers: '100%',
  testSequencer: '<rootDir>/dev/testing/jest/Sequencer.js',
  testTimeout: 60_000,
  projects: [
    serverProject,
    createPhoneProject('ios', {
      testMatch: ['<rootDir>/{app,dev}/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '\\.(node|android)\\.test\\.js$'],
    }),
    createPhoneProject('android', { testMatch: ['<rootDir>/{app,dev}/**/*.android.test.js'] }),
  ],
};
