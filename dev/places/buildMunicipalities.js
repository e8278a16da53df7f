import { getBoundaryDistanceKm } from '@cercavila/functions/src/domain/geocoder/boundaries.js';
import { isWithinOneEdit } from '@cercavila/functions/src/domain/geocoder/isWithinOneEdit.js';
import { buildNameKey } from '@cercavila/functions/src/domain/geocoder/nameKey.js';

import { INE_CODES_BY_COMARCA } from './comarques.js';
import { ALIASES_BY_TOWN, RENAMED_MUNICIPALITIES } from './corrections.js';

// The boundaries are simplified, so a correct point can lie slightly outside.
const MAX_BOUNDARY_DISTANCE_KM = 1;

export function isNearBoundary({ rings }, point) {
  return getBoundaryDistanceKm(rings, point) <= MAX_BOUNDARY_DISTANCE_KM;
}

/** Official Catalan toponyms have a lower-case article: `l'Escala`, `el Masnou`. */
export function lowerCaseArticle(name) {
  return name.replace(/^([LS]'|(El|La|Els|Les) )/, (article) => article.toLowerCase());
}

function getRingCentroid(ring) {
  const sums = { area: 0, lat: 0, lng: 0 };
  ring.slice(1).forEach((to, index) => {
    const from = ring[index];
    const crossProduct = from.lng * to.lat - to.lng * from.lat;
    sums.area += crossProduct / 2;
    sums.lat += ((from.lat + to.lat) * crossProduct) / 6;
    sums.lng += ((from.lng + to.lng) * crossProduct) / 6;
  });
  return { area: Math.abs(sums.area), lat: sums.lat / sums.area, lng: sums.lng / sums.area };
}

function getCentroid({ rings }) {
  return rings.map(getRingCentroid).sort((first, second) => second.area - first.area)[0];
}

/** Returns a point inside the municipality with its name, or else with the first part of it. */
function findNamedPoint(municipality, points) {
  const keys = [municipality.name, ...municipality.aliases].map(buildNameKey);
  const findPoint = (matchesKey) =>
    points.find(
      (point) =>
        keys.some((key) => matchesKey(key, point.key)) && isNearBoundary(municipality, point),
    );
  const beginsWith = (key, prefixKey) => key.spaced.startsWith(`${prefixKey.spaced} `);
  return (
    findPoint((key, pointKey) => isWithinOneEdit(key.compact, pointKey.compact)) ??
    findPoint((key, pointKey) => beginsWith(key, pointKey) || beginsWith(pointKey, key))
  );
}

function findSeat(municipality, geoNamesPoints) {
  return geoNamesPoints.find(
    (point) =>
      point.isSeat && point.ineCode === municipality.ineCode && isNearBoundary(municipality, point),
  );
}

function nameMunicipality({ ineCode, name: sourceName, rings }) {
  const atlasName = lowerCaseArticle(sourceName);
  const name = RENAMED_MUNICIPALITIES[atlasName] ?? atlasName;
  const aliases = [...(ALIASES_BY_TOWN[name] ?? []), ...(name === atlasName ? [] : [atlasName])];
  const comarca = Object.keys(INE_CODES_BY_COMARCA).find((comarcaName) =>
    INE_CODES_BY_COMARCA[comarcaName].includes(ineCode),
  );
  if (!comarca) throw new Error(`INE_CODES_BY_COMARCA lacks ${ineCode} (${name})`);
  return { ineCode, name, aliases, comarca, rings };
}

/**
 * Returns each municipality with its centre: the GeoNames point, else the Countries States Cities
 * point, else the centroid of its boundary.
 */
export function buildMunicipalities({ boundaries, geoNamesPoints, countryStateCityPoints }) {
  const addKey = (point) => ({ ...point, key: buildNameKey(point.name) });
  const primaryPoints = geoNamesPoints.map(addKey);
  const secondaryPoints = countryStateCityPoints.map(addKey);

  return boundaries.map(nameMunicipality).map((municipality) => {
    const centre =
      findNamedPoint(municipality, primaryPoints) ??
      findSeat(municipality, primaryPoints) ??
      findNamedPoint(municipality, secondaryPoints) ??
      getCentroid(municipality);
    return {
      ...municipality,
      lat: centre.lat,
      lng: centre.lng,
      population: centre.population ?? 0,
    };
  });
}
