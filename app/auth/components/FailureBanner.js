import { useTranslation } from 'react-i18next';

import Banner from '../../common/components/Banner.js';

/** Shows a `{ messageKey, canRetry }` of describeAuthFailure. */
export default function FailureBanner({ failure, onRetry }) {
  const { t } = useTranslation();
  const action = failure.canRetry ? { label: t('common.retry'), onPress: () => onRetry() } : null;
  return <Banner tone="danger" message={t(failure.messageKey)} action={action} />;
}
