import { useTranslation } from 'react-i18next';

import useMemberAction from '../../auth/hooks/useMemberAction.js';
import useSessionUser from '../../auth/hooks/useSessionUser.js';
import Banner from '../../common/components/Banner.js';
import ErrorBanner from '../../common/components/ErrorBanner.js';

export default function DeletionErrorBanner({ error, onRetry, onSkipRevocation }) {
  const { t } = useTranslation();
  const user = useSessionUser();
  const runMemberAction = useMemberAction();

  switch (error?.code) {
    case 'timeout':
      return (
        <Banner
          tone="warning"
          message={t('account.deletion.unfinished')}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      );
    case 'oauth_failed':
      return (
        <Banner
          tone="warning"
          title={t('account.deletion.appleFailed.title')}
          message={t('account.deletion.appleFailed.message')}
          action={{ label: t('account.deletion.appleFailed.action'), onPress: onSkipRevocation }}
        />
      );
    case 'unauthenticated':
      return user ? null : (
        <Banner
          tone="danger"
          message={t('account.deletion.sessionEnded')}
          action={{
            label: t('auth.signIn.submit'),
            onPress: () => runMemberAction({ type: 'none' }),
          }}
        />
      );
    default:
      return <ErrorBanner error={error} onRetry={onRetry} />;
  }
}
