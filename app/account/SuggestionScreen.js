import { suggestionSchema } from '@cercavila/functions/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import AppText from '../common/components/AppText.js';
import Banner from '../common/components/Banner.js';
import Button from '../common/components/Button.js';
import DiscardChangesGuard from '../common/components/DiscardChangesGuard.js';
import ErrorBanner from '../common/components/ErrorBanner.js';
import FormTextField from '../common/components/FormTextField.js';
import FormUrlField from '../common/components/FormUrlField.js';
import Screen from '../common/components/Screen.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import { colors } from '../common/theme.js';
import { typedUrlSchema } from '../common/utils/typedUrlSchema.js';
import useSendSuggestion from './hooks/useSendSuggestion.js';

const formSchema = suggestionSchema.pick({ message: true }).extend({ agendaUrl: typedUrlSchema });

export default function SuggestionScreen() {
  const { t } = useTranslation();
  const { submitValues, isPending, isSuccess, error } = useSendSuggestion();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { message: '', agendaUrl: '' },
  });
  const handleSend = handleSubmit(submitValues);

  return (
    <Screen title={t('suggestion.title')} exitButton="back">
      <ScreenScrollView>
        <AppText color={colors.muted}>{t('suggestion.introduction')}</AppText>
        <FormTextField control={control} name="message" label={t('suggestion.message')} multiline />
        <FormUrlField
          control={control}
          name="agendaUrl"
          label={t('suggestion.agendaUrl')}
          hint={t('suggestion.agendaUrlHint')}
          returnKeyType="send"
          onSubmitEditing={handleSend}
        />
        {error?.code === 'suggestion_limit' ? (
          <Banner
            tone="warning"
            title={t('suggestion.limitReached')}
            message={t('errors.suggestion_limit')}
          />
        ) : (
          <ErrorBanner error={error} onRetry={handleSend} />
        )}
        <Button
          label={t('suggestion.send')}
          icon="paper-plane"
          isLoading={isPending}
          onPress={handleSend}
        />
      </ScreenScrollView>
      <DiscardChangesGuard isActive={formState.isDirty && !isSuccess} />
    </Screen>
  );
}
