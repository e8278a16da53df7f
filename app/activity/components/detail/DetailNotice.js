import { useTranslation } from 'react-i18next';

import Banner from '../../../common/components/Banner.js';
import ErrorBanner from '../../../common/components/ErrorBanner.js';
import useIsOnline from '../../../common/hooks/useIsOnline.js';

/** Says that the activity is past or not published, or that the shown copy may be out of date. */
export default function DetailNotice({ displayStatus, refreshError, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (displayStatus === 'past') {
    return <Banner tone="neutral" icon="time" message={t('activity.detail.past')} />;
  }
  if (displayStatus !== 'published') {
    return <Banner icon="eye-off" message={t('activity.detail.notPublished')} />;
  }
  if (isOnline) return <ErrorBanner error={refreshError} onRetry={onRetry} />;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t('common.offline')}
      message={t('activity.detail.offline')}
    />
  );
}
