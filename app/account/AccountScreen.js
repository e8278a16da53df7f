import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import Screen from '../common/components/Screen.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import useServices from '../common/hooks/useServices.js';
import AppLinksGroup from './components/AppLinksGroup.js';
import LanguageSection from './components/LanguageSection.js';
import MemberOverview from './components/MemberOverview.js';
import SignInInvitation from './components/SignInInvitation.js';
import SignOutGroup from './components/SignOutGroup.js';

export default function AccountScreen() {
  const { t } = useTranslation();
  const { user, dataOwnerId } = useStore(useServices().session.store);
  const hasLapsed = !user && dataOwnerId !== null;

  return (
    <Screen title={t('common.tabs.account')}>
      <ScreenScrollView>
        {user ? <MemberOverview user={user} /> : <SignInInvitation hasLapsed={hasLapsed} />}
        <LanguageSection />
        <AppLinksGroup />
        {(user || hasLapsed) && <SignOutGroup hasLapsed={hasLapsed} />}
      </ScreenScrollView>
    </Screen>
  );
}
