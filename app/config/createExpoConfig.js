import { APP_SCHEME, DEFAULT_LANGUAGE, LANGUAGES } from '@cercavila/functions/domain';

import { colors } from '../common/theme.js';
import { PERMISSION_TEXTS } from './permissionTexts.js';
import { readRequiredVariables } from './readRequiredVariables.js';

const APPLICATION_ID = 'cat.cercavila.app';

// Libraries and the template declare these, and the app uses none of them.
const BLOCKED_ANDROID_PERMISSIONS = [
  'READ_CALENDAR',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CALENDAR',
].map((name) => `android.permission.${name}`);

/** Google's SDK draws nothing on Android without a key, even though the tiles are bundled. */
function readMapsApiKey(environment) {
  if (environment.EAS_BUILD_PLATFORM === 'android') {
    readRequiredVariables(environment, ['GOOGLE_MAPS_ANDROID_API_KEY']);
  }
  return environment.GOOGLE_MAPS_ANDROID_API_KEY;
}

function createPlugins({ assetsDirectory, environment }) {
  return [
    'expo-apple-authentication',
    [
      'expo-calendar',
      { remindersPermission: false, writeOnlyAccess: true, writeOnlyCalendarPermission: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-location',
      { locationAlwaysPermission: false, locationAlwaysAndWhenInUsePermission: false },
    ],
    [
      'expo-splash-screen',
      {
        image: `${assetsDirectory}/splash.png`,
        imageWidth: 200,
        backgroundColor: colors.background,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: readMapsApiKey(environment) }],
  ];
}

/**
 * Returns the Expo config that the release and the development build share.
 * @param {{ assetsDirectory: string, environment: object, extra?: object }} options
 */
export function createExpoConfig({ assetsDirectory, environment, extra }) {
  return {
    name: 'Cercavila',
    slug: 'cercavila',
    version: '1.0.0',
    scheme: APP_SCHEME,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: colors.background,
    primaryColor: colors.accent,
    icon: `${assetsDirectory}/icon.png`,
    locales: Object.fromEntries(
      LANGUAGES.map((language) => [language, { ios: PERMISSION_TEXTS[language] }]),
    ),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      usesAppleSignIn: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        CFBundleDevelopmentRegion: DEFAULT_LANGUAGE,
        ...PERMISSION_TEXTS[DEFAULT_LANGUAGE],
      },
    },
    android: {
      package: APPLICATION_ID,
      // A backup would keep the refresh token and unsaved work after sign-out.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/adaptive-icon.png`,
        backgroundColor: colors.background,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
    },
    plugins: createPlugins({ assetsDirectory, environment }),
    extra: { ...extra, eas: { projectId: environment.EAS_PROJECT_ID } },
  };
}
