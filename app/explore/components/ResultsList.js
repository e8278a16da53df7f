import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { REFRESH_CONTROL_COLORS, spacing } from '../../common/theme.js';
import { hasMatches } from '../utils/cachedResults.js';
import ListPlaceholder from './ListPlaceholder.js';
import LocationBanner from './LocationBanner.js';
import ResultRows from './ResultRows.js';
import StaleResultsBanner from './StaleResultsBanner.js';
import UpdatingPill from './UpdatingPill.js';

/** The list view of searchResults, the result of useSearchResults. */
export default function ResultsList({ searchResults, firstDay }) {
  const { results, sections, error, isFetching, isFromCache, refetch } = searchResults;
  const { t } = useTranslation();
  // Only a refresh that the user asked for shows the control's spinner.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  const scrollProps = {
    accessibilityLabel: t('explore.results'),
    indicatorStyle: 'white',
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
    refreshControl: (
      <RefreshControl
        {...REFRESH_CONTROL_COLORS}
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
      />
    ),
  };
  const locationBanner = <LocationBanner style={styles.banner} />;

  if (!results || !hasMatches(results)) {
    return (
      <ListPlaceholder searchResults={searchResults} header={locationBanner} {...scrollProps} />
    );
  }
  return (
    <View style={styles.container}>
      <ResultRows
        results={results}
        sections={sections}
        firstDay={firstDay}
        header={
          <>
            <StaleResultsBanner
              results={results}
              error={error}
              style={styles.banner}
              onRetry={handleRefresh}
            />
            {locationBanner}
          </>
        }
        {...scrollProps}
      />
      {isFromCache && isFetching && !isRefreshing && <UpdatingPill />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  banner: { marginVertical: spacing.xs },
});
