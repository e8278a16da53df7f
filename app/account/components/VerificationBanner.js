import { useTranslation } from 'react-i18next';

import Banner from '../../common/components/Banner.js';
import useEmailVerification from '../hooks/useEmailVerification.js';

export default function VerificationBanner({ user }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useEmailVerification(user);
  return (
    <Banner
      tone="warning"
      icon="mail-unread"
      title={t('account.verification.title')}
      message={t('account.verification.message')}
      action={{
        label: t(isPending ? 'account.verification.sending' : 'account.verification.resend'),
        onPress: () => !isPending && mutate(),
      }}
    />
  );
}
