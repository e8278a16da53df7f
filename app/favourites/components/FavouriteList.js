import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import ExploreButton from '../../activity/components/ExploreButton.js';
import EmptyState from '../../common/components/EmptyState.js';
import ListHeading from '../../common/components/ListHeading.js';
import ScreenScrollView from '../../common/components/ScreenScrollView.js';
import { REFRESH_CONTROL_COLORS, spacing } from '../../common/theme.js';
import useFavouriteList from '../hooks/useFavouriteList.js';
import FavouriteRow from './FavouriteRow.js';
import FavouritesNotice from './FavouritesNotice.js';
import FavouritesPlaceholder from './FavouritesPlaceholder.js';

export default function FavouriteList() {
  const { t } = useTranslation();
  const { rows, missingCount, hasLoadedList, error, refreshList, togglePast } = useFavouriteList();
  const manualRefresh = useMutation({ mutationFn: refreshList });
  const listRef = useRef(null);
  useScrollToTop(listRef);

  function renderRow({ item: row }) {
    switch (row.type) {
      case 'pastHeading':
        return (
          <ListHeading
            title={t('favourites.past', { total: row.total })}
            isExpanded={row.isExpanded}
            onToggle={togglePast}
          />
        );
      case 'noUpcoming':
        return (
          <EmptyState
            icon="heart-outline"
            title={t('favourites.noUpcoming')}
            message={t('favourites.empty.title')}
          >
            <ExploreButton />
          </EmptyState>
        );
      default:
        return <FavouriteRow entry={row.entry} />;
    }
  }

  if (rows.length === 0) {
    return (
      <ScreenScrollView>
        <FavouritesPlaceholder
          isKnownEmpty={hasLoadedList && missingCount === 0}
          error={error}
          onRetry={manualRefresh.mutate}
        />
      </ScreenScrollView>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
      indicatorStyle="white"
      // Otherwise a new first favourite is inserted above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <FavouritesNotice
          missingCount={missingCount}
          error={error}
          onRetry={manualRefresh.mutate}
        />
      }
      refreshControl={
        <RefreshControl
          {...REFRESH_CONTROL_COLORS}
          refreshing={manualRefresh.isPending}
          onRefresh={manualRefresh.mutate}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
