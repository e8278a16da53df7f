import { isInsideBoundary } from '@cercavila/functions/src/domain/geocoder/boundaries.js';

import { isNearBoundary, lowerCaseArticle } from './buildMunicipalities.js';
import { EXCLUDED_LOCALITIES, RENAMED_LOCALITIES } from './corrections.js';
import { KNOWN_LOCALITIES } from './knownLocalities.js';

const BARCELONA_INE_CODE = '08019';

// Some INE codes in GeoNames are wrong, so the boundary has to confirm them.
function findParent(point, municipalities) {
  return (
    municipalities.find((town) => town.ineCode === point.ineCode && isNearBoundary(town, point)) ??
    municipalities.find((town) => isInsideBoundary(town.rings, point)) ??
    municipalities.find((town) => isNearBoundary(town, point))
  );
}

function buildGeoNamesLocality(point, municipalities) {
  const { ineCode } = findParent(point, municipalities);
  const isNeighbourhood = ineCode === BARCELONA_INE_CODE;
  return {
    ineCode,
    name: RENAMED_LOCALITIES[point.name] ?? lowerCaseArticle(point.name),
    kind: isNeighbourhood ? 'neighbourhood' : 'locality',
    lat: point.lat,
    lng: point.lng,
    // GeoNames gives many hamlets the population of their whole municipality.
    population: isNeighbourhood ? point.population : 0,
  };
}

function buildKnownLocality([name, townName, lat, lng], municipalities) {
  const parent = municipalities.find((town) => town.name === townName);
  if (!parent || !isNearBoundary(parent, { lat, lng })) {
    throw new Error(`KNOWN_LOCALITIES: ${name} at ${lat}, ${lng} is not inside ${townName}`);
  }
  return { ineCode: parent.ineCode, name, kind: 'locality', lat, lng, population: 0 };
}

/** Returns the neighbourhoods and localities: every point that is not a municipality's centre. */
export function buildLocalities(geoNamesPoints, municipalities) {
  const isCentre = (point) =>
    municipalities.some((town) => town.lat === point.lat && town.lng === point.lng);
  return [
    ...geoNamesPoints
      .filter((point) => !point.isSeat && !isCentre(point))
      .filter((point) => !EXCLUDED_LOCALITIES.includes(point.name))
      .map((point) => buildGeoNamesLocality(point, municipalities)),
    ...KNOWN_LOCALITIES.map((row) => buildKnownLocality(row, municipalities)),
  ];
}
