import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Banner from '../../common/components/Banner.js';
import ErrorBanner from '../../common/components/ErrorBanner.js';
import useIsOnline from '../../common/hooks/useIsOnline.js';
import { spacing } from '../../common/theme.js';

/** Says why the list is the phone's copy. `missingCount` comes from buildFavouriteRows. */
export default function FavouritesNotice({ missingCount, error, onRetry }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (isOnline) return <ErrorBanner error={error} style={styles.banner} onRetry={onRetry} />;
  return (
    <Banner
      tone="warning"
      icon="cloud-offline"
      title={t('common.offline')}
      message={
        missingCount > 0
          ? t('favourites.notStored', { total: missingCount })
          : t('favourites.offline')
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: spacing.md },
});
