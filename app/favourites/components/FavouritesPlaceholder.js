import { useTranslation } from 'react-i18next';

import ActivityListSkeleton from '../../activity/components/ActivityListSkeleton.js';
import ExploreButton from '../../activity/components/ExploreButton.js';
import EmptyState from '../../common/components/EmptyState.js';
import ErrorState from '../../common/components/ErrorState.js';
import useIsOnline from '../../common/hooks/useIsOnline.js';

/** What a member sees while the list has no rows. */
export default function FavouritesPlaceholder({ isKnownEmpty, error, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isKnownEmpty) {
    return (
      <EmptyState
        icon="heart-outline"
        title={t('favourites.empty.title')}
        message={t('favourites.empty.message')}
      >
        <ExploreButton />
      </EmptyState>
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('common.offline')}
        message={t('favourites.notLoaded')}
      />
    );
  }
  return error ? <ErrorState error={error} onRetry={onRetry} /> : <ActivityListSkeleton />;
}
