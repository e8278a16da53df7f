import { useMemo } from 'react';

import useServices from '../../common/hooks/useServices.js';
import ResultsMap from '../../map/components/ResultsMap.js';

/** The map view, which falls back to the list's `results` when it cannot fetch its markers. */
export default function SearchMap({ searchFilters, results }) {
  const { search } = useServices();
  const cachedActivities = useMemo(
    () => results?.ongoing.items.concat(results.scheduled.items),
    [results],
  );

  function handleSearchArea({ radiusKm, ...origin }) {
    search.pickOrigin(origin);
    search.updateQuery({ radiusKm });
  }

  return (
    <ResultsMap
      searchFilters={searchFilters}
      cachedActivities={cachedActivities}
      onCategoriesChange={(categories) => search.updateQuery({ categories })}
      onSearchArea={handleSearchArea}
    />
  );
}
