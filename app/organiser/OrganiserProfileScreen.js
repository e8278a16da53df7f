import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import useAccount from '../account/hooks/useAccount.js';
import ErrorState from '../common/components/ErrorState.js';
import Screen from '../common/components/Screen.js';
import FormSkeleton from './components/FormSkeleton.js';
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
    return <FormSkeleton />;
  }

  const isNew = account?.organiserProfile === null;
  return (
    <Screen title={t(`organiser.profile.${isNew ? 'createTitle' : 'editTitle'}`)} exitButton="back">
      {renderContent()}
    </Screen>
  );
}
