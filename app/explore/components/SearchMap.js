import { LIMITS } from '@cercavila/functions/domain';

import useServices from '../../common/hooks/useServices.js';
import ResultsMap from '../../map/components/ResultsMap.js';

/** The map view, whose category chips and "Search this area" change the search. */
export default function SearchMap({ searchFilters }) {
  const { search } = useServices();

  function handleSearchArea({ radiusKm, ...origin }) {
    const { min, max } = LIMITS.radiusKm;
    search.pickOrigin(origin);
    search.updateQuery({ radiusKm: Math.min(max, Math.max(min, Math.round(radiusKm))) });
  }

  return (
    <ResultsMap
      searchFilters={searchFilters}
      onCategoriesChange={(categories) => search.updateQuery({ categories })}
      onSearchArea={handleSearchArea}
    />
  );
}
