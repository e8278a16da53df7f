import { useTranslation } from 'react-i18next';

import DisplayNameField from '../auth/components/DisplayNameField.js';
import Button from '../common/components/Button.js';
import DiscardChangesGuard from '../common/components/DiscardChangesGuard.js';
import ErrorBanner from '../common/components/ErrorBanner.js';
import Screen from '../common/components/Screen.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import useDisplayNameForm from './hooks/useDisplayNameForm.js';

export default function DisplayNameScreen() {
  const { t } = useTranslation();
  const { control, error, isSaving, hasUnsavedChanges, submitForm } = useDisplayNameForm();

  return (
    <Screen title={t('account.displayName.title')} exitButton="back">
      <ScreenScrollView>
        <DisplayNameField
          autoFocus
          control={control}
          hint={t('account.displayName.hint')}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner error={error} onRetry={submitForm} />
        <Button label={t('common.save')} isLoading={isSaving} onPress={submitForm} />
      </ScreenScrollView>
      <DiscardChangesGuard isActive={hasUnsavedChanges} />
    </Screen>
  );
}
