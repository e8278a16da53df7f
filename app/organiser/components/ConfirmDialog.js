import { useTranslation } from 'react-i18next';

import Button from '../../common/components/Button.js';
import Dialog from '../../common/components/Dialog.js';

/** Asks before a destructive `action`: `delete` or `discard`. */
export default function ConfirmDialog({ action, onConfirm, onDismiss }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t(`organiser.${action}.title`)}
      message={t(`organiser.${action}.message`)}
      onDismiss={onDismiss}
    >
      <Button label={t(`organiser.${action}.confirm`)} variant="danger" onPress={onConfirm} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onDismiss} />
    </Dialog>
  );
}
