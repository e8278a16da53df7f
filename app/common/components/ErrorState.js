import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/errorMessages.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';

/** Fills a screen or list whose content failed to load. */
export default function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage(t, error)}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={() => onRetry()} />
    </EmptyState>
  );
}
