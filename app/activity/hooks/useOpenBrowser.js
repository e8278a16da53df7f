import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { colors } from '../../common/theme.js';
import { showDeviceFailure } from '../utils/showDeviceFailure.js';

const BROWSER_OPTIONS = { toolbarColor: colors.background, controlsColor: colors.accentText };

/** Returns a function that opens a URL in the system's browser, over the app. */
export default function useOpenBrowser() {
  const { t } = useTranslation();
  return (url) =>
    openBrowserAsync(url, BROWSER_OPTIONS).catch((error) =>
      showDeviceFailure(t('activity.originalPage.linkFailed'), error),
    );
}
