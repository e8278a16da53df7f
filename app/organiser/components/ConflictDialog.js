import { toMadridWallClock } from '@cercavila/functions/domain';
import { StyleSheet } from 'react-native';

import useFormatContext from '../../activity/hooks/useFormatContext.js';
import { formatDay } from '../../activity/utils/formatDates.js';
import AppText from '../../common/components/AppText.js';
import Button from '../../common/components/Button.js';
import Card from '../../common/components/Card.js';
import Dialog from '../../common/components/Dialog.js';
import { colors, spacing } from '../../common/theme.js';
import { getChangedFields, toFormValues } from '../utils/formValues.js';

// Form values that have no label of their own.
const LABEL_NAMES = {
  lat: 'location',
  lng: 'location',
  isLocationApproximate: 'location',
  isFree: 'priceEur',
  sourceSchedule: 'startAt',
};

/** Asks whether to keep the form's `values` or the newer version on the server. */
export default function ConflictDialog({ values, actions }) {
  const context = useFormatContext();
  const { t, language } = context;
  const { conflictingActivity } = actions;
  const { day, time } = toMadridWallClock(conflictingActivity.updatedAt);
  const labels = getChangedFields(values, toFormValues(conflictingActivity, language)).map(
    (field) => t(`organiser.fields.${LABEL_NAMES[field] ?? field}`).toLowerCase(),
  );

  return (
    <Dialog title={t('organiser.conflict.title')} onDismiss={actions.dismissConflict}>
      <Card style={styles.version}>
        <AppText variant="caption" color={colors.muted}>
          {t('organiser.conflict.savedAt', { day: formatDay(day, context), time })}
        </AppText>
        <AppText variant="cardTitle">{conflictingActivity.title}</AppText>
        <AppText variant="small" color={colors.warningText}>
          {t('organiser.conflict.differences', { fields: [...new Set(labels)].join(', ') })}
        </AppText>
      </Card>
      <Button label={t('organiser.conflict.keepMine')} onPress={actions.overwriteStoredVersion} />
      <Button
        label={t('organiser.conflict.keepOther')}
        variant="secondary"
        onPress={actions.acceptStoredVersion}
      />
      <Button label={t('common.cancel')} variant="text" onPress={actions.dismissConflict} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  version: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.background,
  },
});
