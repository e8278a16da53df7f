import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../common/components/Button.js';
import Dialog from '../../common/components/Dialog.js';
import ListGroup from '../../common/components/ListGroup.js';
import ListRow from '../../common/components/ListRow.js';
import useServices from '../../common/hooks/useServices.js';
import { colors } from '../../common/theme.js';
import { showToast } from '../../common/utils/showToast.js';

/** Sign out, which asks first if it would discard unsynced data, and Delete account. */
export default function SignOutGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, favourites, unsavedWork } = useServices();
  const [warningKeys, setWarningKeys] = useState([]);
  const closeDialog = () => setWarningKeys([]);

  async function signOut() {
    await session.signOut();
    showToast(t('account.signOut.succeeded'));
  }

  function handleSignOutPress() {
    const keys = [
      unsavedWork.hasEntries() && 'account.signOut.unsavedWork',
      favourites.hasPendingChanges() && 'account.signOut.pendingFavourites',
    ].filter(Boolean);
    if (keys.length > 0) setWarningKeys(keys);
    else signOut();
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="log-out-outline"
          label={t('account.signOut.action')}
          trailingIcon={null}
          onPress={handleSignOutPress}
        />
        <ListRow
          icon="trash-outline"
          label={t('account.deletion.title')}
          color={colors.dangerText}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ListGroup>
      {warningKeys.length > 0 && (
        <Dialog
          title={t('account.signOut.question')}
          message={warningKeys.map((key) => t(key)).join(' ')}
          onDismiss={closeDialog}
        >
          <Button variant="danger" label={t('account.signOut.confirm')} onPress={signOut} />
          <Button variant="secondary" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
