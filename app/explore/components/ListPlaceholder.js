import { ScrollView, StyleSheet, View } from 'react-native';

import ActivityListSkeleton from '../../activity/components/ActivityListSkeleton.js';
import ErrorState from '../../common/components/ErrorState.js';
import useIsOnline from '../../common/hooks/useIsOnline.js';
import { spacing } from '../../common/theme.js';
import NoMatchesState from './NoMatchesState.js';
import OfflineState from './OfflineState.js';
import RestoreSearchButton from './RestoreSearchButton.js';

function PlaceholderContent({ results, cachedResults, error, refetch }) {
  const isOnline = useIsOnline();
  if (!isOnline) return <OfflineState cachedResults={cachedResults} onRetry={refetch} />;
  if (error) {
    return (
      <>
        <ErrorState error={error} onRetry={refetch} />
        {cachedResults && <RestoreSearchButton variant="text" />}
      </>
    );
  }
  if (results) return <NoMatchesState results={results} />;
  return (
    <View style={styles.skeleton}>
      <ActivityListSkeleton />
    </View>
  );
}

/** The offline, error, empty or loading state of a list that has no rows. */
export default function ListPlaceholder({ searchResults, header, ...scrollViewProps }) {
  return (
    <ScrollView contentContainerStyle={styles.content} {...scrollViewProps}>
      {header}
      <PlaceholderContent {...searchResults} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  skeleton: { paddingTop: spacing.sm },
});
