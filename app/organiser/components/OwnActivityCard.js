import { joinParts } from '@cercavila/functions/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import ActivityThumbnail from '../../activity/components/ActivityThumbnail.js';
import useFormatContext from '../../activity/hooks/useFormatContext.js';
import useOpenActivity from '../../activity/hooks/useOpenActivity.js';
import { formatSchedule } from '../../activity/utils/formatDates.js';
import AppText from '../../common/components/AppText.js';
import Card from '../../common/components/Card.js';
import Touchable from '../../common/components/Touchable.js';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../common/theme.js';
import useHasUnsavedEntry from '../hooks/useHasUnsavedEntry.js';
import useOpenEditor from '../hooks/useOpenEditor.js';
import InlineAction from './InlineAction.js';
import StatusBadge from './StatusBadge.js';

const THUMBNAIL_SIZE = 64;

/** `status` is the activity's result of getBadgeStatus. */
function OwnActivityCard({ activity, status }) {
  const context = useFormatContext();
  const { t } = context;
  const { editActivity, duplicateActivity } = useOpenEditor();
  const openActivity = useOpenActivity();
  const { title } = activity;
  const details = joinParts([formatSchedule(activity, context), activity.town]);
  const unsavedNote = useHasUnsavedEntry(activity.id) && t('organiser.unsaved.changes');

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={joinParts([title, t(`organiser.status.${status}`), details, unsavedNote], ', ')}
        accessibilityHint={t('organiser.list.editHint')}
        style={styles.summary}
        onPress={() => editActivity(activity)}
      >
        <ActivityThumbnail activity={activity} size={THUMBNAIL_SIZE} />
        <View style={styles.texts}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="small" color={colors.muted} numberOfLines={2}>
            {details}
          </AppText>
          {unsavedNote && (
            <AppText variant="caption" color={colors.warningText}>
              {unsavedNote}
            </AppText>
          )}
        </View>
      </Touchable>
      <View style={styles.footer}>
        <View aria-hidden style={styles.status}>
          <StatusBadge status={status} />
        </View>
        <View style={styles.actions}>
          {status === 'published' && (
            <InlineAction
              icon="eye-outline"
              label={t('organiser.list.view')}
              aria-label={t('organiser.list.viewNamed', { title })}
              onPress={() => openActivity(activity)}
            />
          )}
          {status !== 'takenDown' && (
            <InlineAction
              icon="copy-outline"
              label={t('organiser.list.duplicate')}
              aria-label={t('organiser.list.duplicateNamed', { title })}
              onPress={() => duplicateActivity(activity)}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

export default memo(OwnActivityCard);

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  footer: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  status: { paddingVertical: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.lg },
});
