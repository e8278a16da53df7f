import { useTranslation } from 'react-i18next';

import useSessionUser from '../auth/hooks/useSessionUser.js';
import Screen from '../common/components/Screen.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import AppLinksGroup from './components/AppLinksGroup.js';
import LanguageSection from './components/LanguageSection.js';
import MemberOverview from './components/MemberOverview.js';
import SignInInvitation from './components/SignInInvitation.js';
import SignOutGroup from './components/SignOutGroup.js';

export default function AccountScreen() {
  const { t } = useTranslation();
  const user = useSessionUser();

  return (
    <Screen title={t('common.tabs.account')}>
      <ScreenScrollView>
        {user ? <MemberOverview user={user} /> : <SignInInvitation />}
        <LanguageSection />
        <AppLinksGroup />
        {user && <SignOutGroup />}
      </ScreenScrollView>
    </Screen>
  );
}
