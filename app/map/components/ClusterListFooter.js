import { useTranslation } from 'react-i18next';

import ActivityListSkeleton from '../../activity/components/ActivityListSkeleton.js';
import Banner from '../../common/components/Banner.js';
import Button from '../../common/components/Button.js';
import ErrorBanner from '../../common/components/ErrorBanner.js';

const MAX_SKELETON_ROWS = 5;

/** Shows the state of `list`, from useClusterActivities, for a cluster of itemCount items. */
export default function ClusterListFooter({ list, itemCount }) {
  const { t } = useTranslation();
  if (list.isPending)
    return <ActivityListSkeleton rowCount={Math.min(itemCount, MAX_SKELETON_ROWS)} />;
  if (list.error && !list.isFetching)
    return <ErrorBanner error={list.error} onRetry={list.retry} />;
  if (list.hasNextPage) {
    return (
      <Button
        variant="text"
        label={t('map.results.showMore')}
        isLoading={list.isFetching}
        onPress={list.loadNextPage}
      />
    );
  }
  return (
    list.activities.length === 0 && (
      <Banner tone="neutral" message={t('map.results.unavailable', { count: itemCount })} />
    )
  );
}
