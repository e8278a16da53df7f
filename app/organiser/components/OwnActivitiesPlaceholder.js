import { useTranslation } from 'react-i18next';

import ActivityListSkeleton from '../../activity/components/ActivityListSkeleton.js';
import Button from '../../common/components/Button.js';
import EmptyState from '../../common/components/EmptyState.js';
import ErrorState from '../../common/components/ErrorState.js';
import useOpenEditor from '../hooks/useOpenEditor.js';

/** The loading, error or empty state of `list`, a result of useOwnActivities without rows. */
export default function OwnActivitiesPlaceholder({ list, isFiltered, onShowAll }) {
  const { t } = useTranslation();
  const { createActivity } = useOpenEditor();

  if (list.error) return <ErrorState error={list.error} onRetry={list.retry} />;
  if (!list.activities) return <ActivityListSkeleton />;
  if (isFiltered) {
    return (
      <EmptyState icon="funnel-outline" tone="neutral" title={t('organiser.list.noMatches')}>
        <Button label={t('organiser.list.showAll')} variant="secondary" onPress={onShowAll} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="megaphone-outline"
      title={t('organiser.list.emptyTitle')}
      message={t('organiser.list.emptyMessage')}
    >
      <Button label={t('organiser.list.emptyAction')} icon="add" onPress={createActivity} />
    </EmptyState>
  );
}
