import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import useAccount from '../account/hooks/useAccount.js';
import ErrorState from '../common/components/ErrorState.js';
import Screen from '../common/components/Screen.js';
import Skeleton from '../common/components/Skeleton.js';
import SkeletonBlock from '../common/components/SkeletonBlock.js';
import { CONTROL_HEIGHT, spacing } from '../common/theme.js';
import OrganiserProfileForm from './components/OrganiserProfileForm.js';

export default function OrganiserProfileScreen() {
  const { t } = useTranslation();
  const { data: currentAccount, error, refetch } = useAccount();
  // The account as first loaded, so that neither saving nor an expired session resets the form.
  const [account, setAccount] = useState(currentAccount);
  if (currentAccount && currentAccount.id !== account?.id) setAccount(currentAccount);

  function renderContent() {
    if (account)
      return <OrganiserProfileForm key={account.id} profile={account.organiserProfile} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    return (
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock height={CONTROL_HEIGHT} />
        <SkeletonBlock height={CONTROL_HEIGHT} />
        <SkeletonBlock height={CONTROL_HEIGHT} />
      </Skeleton>
    );
  }

  const isNew = account?.organiserProfile === null;
  return (
    <Screen title={t(`organiser.profile.${isNew ? 'createTitle' : 'editTitle'}`)} exitButton="back">
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xxl, padding: spacing.lg },
});
