import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import useRefreshOnFocus from '../hooks/useRefreshOnFocus.js';
import useSearchParameters from '../hooks/useSearchParameters.js';
import useSearchResults from '../hooks/useSearchResults.js';
import { getSearchKey } from '../utils/searchQuery.js';
import ExploreHeader from './ExploreHeader.js';
import FiltersSheet from './FiltersSheet.js';
import ResultsList from './ResultsList.js';
import SearchMap from './SearchMap.js';

export default function ExploreContent() {
  const searchParameters = useSearchParameters();
  const { query, today, searchFilters } = searchParameters;
  // Runs under the map too, so that the offline cache follows every search.
  const searchResults = useSearchResults(searchParameters);
  const [isMapShown, setIsMapShown] = useState(false);
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  useRefreshOnFocus();

  return (
    <>
      <View aria-hidden={areFiltersOpen} style={styles.content}>
        <ExploreHeader
          query={query}
          isMapShown={isMapShown}
          onToggleMap={() => setIsMapShown(!isMapShown)}
          onOpenFilters={() => setAreFiltersOpen(true)}
        />
        {isMapShown ? (
          <SearchMap searchFilters={searchFilters} results={searchResults.results} />
        ) : (
          <ResultsList
            key={getSearchKey(searchFilters)}
            searchResults={searchResults}
            firstDay={searchFilters.dateFrom ?? today}
          />
        )}
      </View>
      {areFiltersOpen && (
        <FiltersSheet
          searchParameters={searchParameters}
          onClose={() => setAreFiltersOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
