import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import AppText from '../../common/components/AppText.js';
import Banner from '../../common/components/Banner.js';
import ErrorBanner from '../../common/components/ErrorBanner.js';
import { colors } from '../../common/theme.js';
import { overlayStyles } from './overlayStyles.js';
import SearchAreaButton from './SearchAreaButton.js';

/**
 * Shows the state of `results`, from useSearchMarkers, or "Search this area" once the map has
 * moved.
 */
export default function ResultsNotice({ results, hasMoved, onSearchArea }) {
  const { t } = useTranslation();
  const { items, isCached, isOnline, isFetching, error, retry } = results;

  if (!isOnline) {
    const message = t(isCached ? 'map.results.offlineCached' : 'map.results.offlineEmpty');
    return <Banner tone="warning" icon="cloud-offline" message={message} />;
  }
  if (isFetching) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('map.results.loading')}
        style={[overlayStyles.surface, overlayStyles.pill]}
      >
        <ActivityIndicator color={colors.accentText} />
        <AppText variant="label">{t('map.results.loading')}</AppText>
      </View>
    );
  }
  if (error) return <ErrorBanner error={error} onRetry={retry} />;
  return (
    <>
      {hasMoved && <SearchAreaButton onPress={onSearchArea} />}
      {items.length === 0 && <Banner icon="search" message={t('map.results.empty')} />}
    </>
  );
}
