import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/errorMessages.js';
import { isTransientError } from '../services/createApiClient.js';
import Banner from './Banner.js';

/** Shows a failed API call inline, with Retry if repeating the call can succeed. */
export default function ErrorBanner({ error, onRetry, style }) {
  const { t } = useTranslation();
  if (!error) return null;

  const canRetry = onRetry && isTransientError(error);
  const action = canRetry ? { label: t('common.retry'), onPress: () => onRetry() } : null;
  return <Banner tone="danger" message={getErrorMessage(t, error)} action={action} style={style} />;
}
