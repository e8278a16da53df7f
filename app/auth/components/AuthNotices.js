import { useTranslation } from 'react-i18next';

import Banner from '../../common/components/Banner.js';

/** Tells the user how to go on after a reset request or a provider that awaits linking. */
export default function AuthNotices({ resetEmail, pendingLink }) {
  const { t } = useTranslation();
  if (resetEmail) {
    return (
      <Banner
        tone="success"
        icon="mail"
        title={t('auth.reset.sentTitle')}
        message={t('auth.reset.sentMessage', { email: resetEmail })}
      />
    );
  }
  if (!pendingLink) return null;

  const provider = t(`auth.providers.${pendingLink.providerName}`);
  return (
    <Banner
      icon="link"
      title={t('auth.link.title', { provider })}
      message={t('auth.link.message', { provider, email: pendingLink.email })}
    />
  );
}
