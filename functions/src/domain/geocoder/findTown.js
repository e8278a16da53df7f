import { matchExactName, matchShortName } from './matchPlaces.js';
import { buildNameKey } from './nameKey.js';
import { toPlaceResult } from './places.js';

const POSTCODE_PATTERN = /\b\d{5}\b/g;
const QUALIFIER_SEPARATOR_PATTERN = /[,()]| [-–] /;

export function removePostcodes(text) {
  return text.replace(POSTCODE_PATTERN, '');
}

function matchFullOrShortName(name) {
  const exactPlaces = matchExactName(name);
  if (exactPlaces[0]?.kind === 'municipality') return [exactPlaces[0]];
  const places = [...exactPlaces, ...matchShortName(name)];
  // A district and a neighbourhood can share a name, as can a village and its municipality.
  return places.every((place) => place.town === places[0].town) ? places.slice(0, 1) : places;
}

function matchQualifiedName(text) {
  const [name, qualifier] = text.split(QUALIFIER_SEPARATOR_PATTERN);
  if (!qualifier) return [];
  const { compact } = buildNameKey(qualifier);
  const isInArea = ({ town, comarca, province }) =>
    [town, comarca, province].some((area) => buildNameKey(area).compact === compact);
  const exactPlace = matchExactName(name).find(isInArea);
  return exactPlace ? [exactPlace] : matchShortName(name).filter(isInArea);
}

/**
 * Returns the one place that a name identifies, or null if the name is unknown or ambiguous; it
 * corrects no typo. It reads `Vic`, `08500 Vic`, `Vic (Osona)` and `Gràcia, Barcelona`. The `town`
 * of a locality or neighbourhood is its municipality.
 */
export function findTown(name) {
  const text = removePostcodes(name);
  const namedPlaces = matchFullOrShortName(text);
  const places = namedPlaces.length > 0 ? namedPlaces : matchQualifiedName(text);
  return places.length === 1 ? toPlaceResult(places[0]) : null;
}
