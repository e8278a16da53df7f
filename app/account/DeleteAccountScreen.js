import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Banner from '../common/components/Banner.js';
import Button from '../common/components/Button.js';
import Screen from '../common/components/Screen.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import TextField from '../common/components/TextField.js';
import useIsOnline from '../common/hooks/useIsOnline.js';
import { spacing } from '../common/theme.js';
import DeletionErrorBanner from './components/DeletionErrorBanner.js';
import DeletionSummary from './components/DeletionSummary.js';
import useAccountDeletion from './hooks/useAccountDeletion.js';

const CONFIRMATION_WORD = 'DELETE';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, isPending, error } = useAccountDeletion();
  const [confirmation, setConfirmation] = useState('');
  const canDelete = isOnline && !isPending && confirmation.trim() === CONFIRMATION_WORD;
  const handleDelete = () => canDelete && mutate({ shouldSkipRevocation: false });
  const handleSkipRevocation = () => canDelete && mutate({ shouldSkipRevocation: true });

  return (
    <Screen title={t('account.deletion.title')} exitButton="back">
      <ScreenScrollView contentContainerStyle={styles.content}>
        <DeletionSummary />
        <TextField
          label={t('account.deletion.confirmation', { word: CONFIRMATION_WORD })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          value={confirmation}
          onChangeText={setConfirmation}
        />
        {isOnline ? (
          <DeletionErrorBanner
            error={error}
            onRetry={handleDelete}
            onSkipRevocation={handleSkipRevocation}
          />
        ) : (
          <Banner tone="neutral" icon="cloud-offline" message={t('account.deletion.offline')} />
        )}
        <Button
          variant="danger"
          label={t('account.deletion.submit')}
          isLoading={isPending}
          disabled={!canDelete}
          onPress={handleDelete}
        />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
