import { getMadridDay } from '@cercavila/functions/domain';
import { useTranslation } from 'react-i18next';

import Banner from '../../../common/components/Banner.js';
import ErrorBanner from '../../../common/components/ErrorBanner.js';
import useIsOnline from '../../../common/hooks/useIsOnline.js';
import useToday from '../../../common/hooks/useToday.js';

/** Says that the activity is past or not published, or that the shown copy may be out of date. */
export default function DetailNotice({ activity, displayStatus, refreshError, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const today = useToday();

  if (displayStatus === 'past') {
    // Without endAt an activity is past once it starts, although it may still be on.
    const mayBeOngoing = !activity.endAt && getMadridDay(activity.startAt) === today;
    const message = t(mayBeOngoing ? 'activity.detail.started' : 'activity.detail.past');
    return <Banner tone="neutral" icon="time" message={message} />;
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
