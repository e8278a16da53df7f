import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../common/components/Button.js';
import EmptyState from '../common/components/EmptyState.js';
import ErrorBanner from '../common/components/ErrorBanner.js';
import Screen from '../common/components/Screen.js';
import ScreenFooter from '../common/components/ScreenFooter.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import useOpenLegalPage from '../common/hooks/useOpenLegalPage.js';
import ConfirmDialog from './components/ConfirmDialog.js';
import useActivityMutation from './hooks/useActivityMutation.js';

/** Replaces the form of an activity that the operator took down, which can only be deleted. */
export default function TakenDownScreen({ editor }) {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const mutation = useActivityMutation(editor);
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    mutation.mutate({ type: 'delete' }, { onSuccess: editor.close });
  }

  return (
    <Screen title={t('organiser.status.takenDown')} exitButton="back">
      <ScreenScrollView>
        <EmptyState
          icon="ban-outline"
          tone="danger"
          title={editor.activity.title}
          message={t('organiser.editor.takenDown')}
        >
          <Button
            label={t('organiser.editor.readTerms')}
            variant="text"
            onPress={() => openLegalPage('terms')}
          />
        </EmptyState>
      </ScreenScrollView>
      <ScreenFooter>
        <ErrorBanner error={mutation.error} />
        <Button
          label={t('organiser.delete.action')}
          variant="danger"
          isLoading={mutation.isPending}
          onPress={() => setIsConfirming(true)}
        />
      </ScreenFooter>
      {isConfirming && (
        <ConfirmDialog
          action="delete"
          onConfirm={handleConfirm}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
