import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import ActivityListSkeleton from '../../activity/components/ActivityListSkeleton.js';
import Banner from '../../common/components/Banner.js';
import ErrorBanner from '../../common/components/ErrorBanner.js';
import ScreenScrollView from '../../common/components/ScreenScrollView.js';
import useIsOnline from '../../common/hooks/useIsOnline.js';
import useServices from '../../common/hooks/useServices.js';
import { REFRESH_CONTROL_COLORS, spacing } from '../../common/theme.js';
import useOwnActivities from '../hooks/useOwnActivities.js';
import { getBadgeStatus } from '../utils/getBadgeStatus.js';
import OwnActivitiesPlaceholder from './OwnActivitiesPlaceholder.js';
import OwnActivityCard from './OwnActivityCard.js';
import UnsavedWorkList from './UnsavedWorkList.js';

// Otherwise a new activity is inserted above the visible rows.
const DISABLED_POSITION_ANCHORING = { disabled: true };

export default function OwnActivityList({ userId, statusFilter, onShowAll }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const list = useOwnActivities(userId, statusFilter);

  if (!list.activities?.length) {
    return (
      <ScreenScrollView>
        <UnsavedWorkList userId={userId} />
        <OwnActivitiesPlaceholder
          list={list}
          isFiltered={statusFilter !== 'all'}
          onShowAll={onShowAll}
        />
      </ScreenScrollView>
    );
  }

  const header = (
    <>
      {isOnline ? (
        <ErrorBanner error={list.error} onRetry={list.refresh} style={styles.banner} />
      ) : (
        <Banner
          tone="warning"
          icon="cloud-offline"
          title={t('common.offline')}
          message={t('organiser.list.offline')}
          style={styles.banner}
        />
      )}
      <UnsavedWorkList userId={userId} />
    </>
  );
  const footer = list.isLoadingNextPage ? (
    <ActivityListSkeleton rowCount={1} />
  ) : (
    <ErrorBanner error={list.nextPageError} onRetry={list.loadNextPage} />
  );

  return (
    <FlashList
      data={list.activities}
      keyExtractor={(activity) => activity.id}
      renderItem={({ item }) => (
        <OwnActivityCard activity={item} status={getBadgeStatus(item, clock.now())} />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={styles.content}
      indicatorStyle="white"
      maintainVisibleContentPosition={DISABLED_POSITION_ANCHORING}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          {...REFRESH_CONTROL_COLORS}
          onRefresh={list.refresh}
        />
      }
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={2}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  banner: { marginBottom: spacing.md },
});
