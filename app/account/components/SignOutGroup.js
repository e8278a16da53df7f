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

/**
 * Sign out, which asks first if it would discard unsynced data, and Delete account.
 * A lapsed session keeps its data on the phone, so it can still sign out to remove that data.
 */
export default function SignOutGroup({ hasLapsed }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, favourites, unsavedWork } = useServices();
  const [warningKeys, setWarningKeys] = useState([]);
  const textKey = hasLapsed ? 'account.dataRemoval' : 'account.signOut';
  const closeDialog = () => setWarningKeys([]);

  async function signOut() {
    await session.signOut();
    showToast(t(`${textKey}.succeeded`));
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
          label={t(`${textKey}.action`)}
          trailingIcon={null}
          onPress={handleSignOutPress}
        />
        {!hasLapsed && (
          <ListRow
            icon="trash-outline"
            label={t('account.deletion.title')}
            color={colors.dangerText}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        )}
      </ListGroup>
      {warningKeys.length > 0 && (
        <Dialog
          title={t(`${textKey}.question`)}
          message={warningKeys.map((key) => t(key)).join(' ')}
          onDismiss={closeDialog}
        >
          <Button variant="danger" label={t(`${textKey}.confirm`)} onPress={signOut} />
          <Button variant="secondary" label={t('common.cancel')} onPress={closeDialog} />
        </Dialog>
      )}
    </>
  );
}
