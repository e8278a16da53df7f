import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from './Button.js';
import Dialog from './Dialog.js';

/** While isActive, asks before the screen is left by button, gesture or Android's back key. */
export default function DiscardChangesGuard({ isActive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;

  const handleDismiss = () => setBlockedAction(null);
  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      onDismiss={handleDismiss}
    >
      <Button label={t('common.discard.keepEditing')} onPress={handleDismiss} />
      <Button label={t('common.discard.confirm')} variant="dangerText" onPress={handleDiscard} />
    </Dialog>
  );
}
