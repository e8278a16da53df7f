import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import EmptyState from '../common/components/EmptyState.js';
import ErrorState from '../common/components/ErrorState.js';
import Screen from '../common/components/Screen.js';
import ScreenScrollView from '../common/components/ScreenScrollView.js';
import Skeleton from '../common/components/Skeleton.js';
import SkeletonBlock from '../common/components/SkeletonBlock.js';
import { radii, spacing } from '../common/theme.js';
import ActivityDetail from './components/detail/ActivityDetail.js';
import ExploreButton from './components/ExploreButton.js';
import useActivity from './hooks/useActivity.js';

function DetailSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={160} borderRadius={radii.card} />
      <SkeletonBlock width="85%" height={28} />
      <SkeletonBlock width="40%" height={24} borderRadius={radii.pill} />
      <SkeletonBlock width="70%" height={44} />
      <SkeletonBlock width="60%" height={44} />
      <SkeletonBlock width="75%" height={44} />
    </Skeleton>
  );
}

function UnavailableState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="calendar-clear-outline"
      tone="neutral"
      title={t('activity.removed.title')}
      message={t('activity.removed.message')}
    >
      <ExploreButton />
    </EmptyState>
  );
}

/** Route params: `{ id }`. */
export default function ActivityDetailScreen({ route }) {
  const { activity, status, error, refetch } = useActivity(route.params.id);

  if (activity) {
    return (
      <ActivityDetail
        key={activity.id}
        activity={activity}
        refreshError={error}
        onRetry={refetch}
      />
    );
  }
  return (
    <Screen exitButton="back">
      <ScreenScrollView>
        {status === 'pending' && <DetailSkeleton />}
        {status === 'error' && <ErrorState error={error} onRetry={refetch} />}
        {status === 'success' && <UnavailableState />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
