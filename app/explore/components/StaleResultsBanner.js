import useFormatContext from '../../activity/hooks/useFormatContext.js';
import Banner from '../../common/components/Banner.js';
import useIsOnline from '../../common/hooks/useIsOnline.js';
import useServices from '../../common/hooks/useServices.js';
import { getErrorMessage } from '../../common/i18n/errorMessages.js';
import { isTransientError } from '../../common/services/createApiClient.js';
import { describeAge, describeSearch } from '../utils/describeSearch.js';

/** Offline or after a failed refresh, names the search that the results belong to, and their age. */
export default function StaleResultsBanner({ results, error, onRetry, style }) {
  const formatContext = useFormatContext();
  const { t } = formatContext;
  const { clock } = useServices();
  const isOnline = useIsOnline();
  if (isOnline && !error) return null;

  const message = t('explore.cache.summary', {
    age: describeAge(results, { t, now: clock.now() }),
    search: describeSearch(results, formatContext),
  });
  const causeProps = isOnline
    ? {
        tone: 'danger',
        title: isTransientError(error) ? t('explore.updateFailed') : getErrorMessage(t, error),
        action: { label: t('common.retry'), onPress: onRetry },
      }
    : { tone: 'warning', icon: 'cloud-offline', title: t('common.offline') };
  return <Banner {...causeProps} message={message} style={style} />;
}
