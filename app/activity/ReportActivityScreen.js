import { useTranslation } from 'react-i18next';

import AppText from '../common/components/AppText.js';
import Button from '../common/components/Button.js';
import DiscardChangesGuard from '../common/components/DiscardChangesGuard.js';
import ErrorBanner from '../common/components/ErrorBanner.js';
import FormTextField from '../common/components/FormTextField.js';
import Screen from '../common/components/Screen.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import { colors } from '../common/theme.js';
import ReportReasonField from './components/ReportReasonField.js';
import useReportForm from './hooks/useReportForm.js';

/** Route params: `{ activityId, title }`. */
export default function ReportActivityScreen({ route }) {
  const { t } = useTranslation();
  const { activityId, title } = route.params;
  const { control, submitReport, isPending, error, hasUnsentComment } = useReportForm(activityId);

  return (
    <Screen title={t('activity.report.title')} exitButton="close">
      <ScreenScrollView>
        <AppText color={colors.muted} numberOfLines={2}>
          {title}
        </AppText>
        <ReportReasonField control={control} />
        <FormTextField
          multiline
          control={control}
          name="comment"
          label={t('activity.report.comment')}
          hint={t('activity.report.commentHint')}
        />
        <ErrorBanner error={error} onRetry={submitReport} />
        <Button label={t('activity.report.send')} isLoading={isPending} onPress={submitReport} />
      </ScreenScrollView>
      <DiscardChangesGuard isActive={hasUnsentComment} />
    </Screen>
  );
}
