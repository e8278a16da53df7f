import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import useServices from './useServices.js';

/** Returns a function that opens `terms`, `privacy` or `delete-account` in the app's language. */
export default function useOpenLegalPage() {
  const { apiBaseUrl } = useServices();
  const { i18n } = useTranslation();
  return (pageName) => openBrowserAsync(`${apiBaseUrl}/${pageName}?lang=${i18n.language}`);
}
