import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import Banner from '../../common/components/Banner.js';
import ErrorBanner from '../../common/components/ErrorBanner.js';
import { getErrorMessage } from '../../common/i18n/errorMessages.js';
import { isTransientError } from '../../common/services/createApiClient.js';
import { PermissionError } from '../services/pickImage.js';

/** Says why the last image could not be used or, failing that, why the photo is not uploaded. */
export default function PhotoErrorBanner({ pickError, uploadError, onRetry }) {
  const { t } = useTranslation();
  if (pickError instanceof PermissionError) {
    return (
      <Banner
        tone="warning"
        message={t(`organiser.photo.denied.${pickError.source}`)}
        action={{ label: t('common.openSettings'), onPress: () => Linking.openSettings() }}
      />
    );
  }
  if (pickError) return <ErrorBanner error={pickError} />;
  if (!uploadError) return null;
  return (
    <Banner
      tone="danger"
      title={t('organiser.photo.uploadFailed')}
      message={getErrorMessage(t, uploadError)}
      action={isTransientError(uploadError) && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}
