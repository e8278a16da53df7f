import { matchExactName } from '../../domain/geocoder/matchPlaces.js';
import { buildNameKey } from '../../domain/geocoder/nameKey.js';
import {
  findNearestPlace,
  findTown,
  getDistanceKm,
  isInRegion,
  LIMITS,
  searchPlaces,
} from '../../domain/index.js';
import { memoise } from '../memoise.js';
import { RowError } from '../RowError.js';
import { quoteValue, truncateText } from './text.js';

const MAX_TOWN_DISTANCE_KM = 25;
const DEGREES_PATTERN = /^([+-]?\d{1,2}(?:[.,]\d+)?) ?[°º]? ?[NE]?$/i;

function parseDegrees(text) {
  return Number(DEGREES_PATTERN.exec(text)?.[1].replace(',', '.'));
}

function describeCoordinates({ lat, lng }) {
  return `lat ${quoteValue(lat)}, lng ${quoteValue(lng)}`;
}

const suggestPlace = memoise((text) => searchPlaces(text)[0]);

function createUnlocatedError(cells) {
  const coordinatesCause =
    cells.lat || cells.lng
      ? `${describeCoordinates(cells)} is not a point in Catalonia`
      : 'the row has no coordinates';
  if (!cells.town) return new RowError(`town is empty, and ${coordinatesCause}.`);
  const suggestion = suggestPlace(cells.town);
  const example = suggestion ? `, such as "${suggestion.town}",` : '';
  return new RowError(
    `town ${quoteValue(cells.town)} does not identify a municipality, and ${coordinatesCause}. ` +
      `Write its full name${example} or add lat and lng.`,
  );
}

function locateByCoordinates(cells, coordinates) {
  if (!isInRegion(coordinates)) throw createUnlocatedError(cells);
  const town =
    truncateText(cells.town, LIMITS.townLength.max) || findNearestPlace(coordinates).town;
  return { ...coordinates, town, isLocationApproximate: false };
}

/** Extends findTown to a town followed by a venue, such as `Barcelona - Biblioteca Clarà`. */
export const parseTown = memoise((text) => findTown(text) ?? findTown(text.split(/ [-–] /)[0]));

/** `El Port` and `Eixample` each match one place of the index, but can be a part of any town. */
const isPartialName = memoise((text) => {
  const [exactPlace] = matchExactName(text);
  if (exactPlace) return exactPlace.kind === 'neighbourhood';
  return !buildNameKey(text).compact.includes(buildNameKey(parseTown(text).town).compact);
});

/** Returns `{ lat, lng, town, isLocationApproximate }`. */
export function parseLocation(cells, { warn }) {
  const coordinates = { lat: parseDegrees(cells.lat), lng: parseDegrees(cells.lng) };
  const place = parseTown(cells.town);
  if (!place) return locateByCoordinates(cells, coordinates);

  const town = place.kind === 'locality' ? place.label : place.town;
  if (getDistanceKm(place, coordinates) <= MAX_TOWN_DISTANCE_KM) {
    return { ...coordinates, town, isLocationApproximate: false };
  }
  if (cells.lat || cells.lng) {
    warn(
      `${describeCoordinates(cells)} is not a point within ${MAX_TOWN_DISTANCE_KM} km of ${town}; the town's centre was used.`,
    );
  } else if (isPartialName(cells.town)) {
    warn(`town ${quoteValue(cells.town)} was read as ${town}.`);
  }
  return { lat: place.lat, lng: place.lng, town, isLocationApproximate: true };
}
