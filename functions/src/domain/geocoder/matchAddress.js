import { findTown, removePostcodes } from './findTown.js';
import { matchExactName, matchPlaces } from './matchPlaces.js';

const STREET_WITH_NUMBER_PATTERN = /^(\D.*\d\S*) (\D+)$/;
const TOWN_TEXT_PATTERN = /\p{L}{2}/u;
const REGION_SUFFIX_PATTERN = /(, ?(catalu(ny|ñ|n)a|catalonia|espa(ny|ñ|n)a|spain))+$/i;
// `Carrer Girona` and `Carrer de Girona` are streets of any town, not addresses in Girona.
const STREET_TYPE_PATTERN =
  /^(c|carrer|calle|av|avda|avinguda|avenida|pg|passeig|paseo|pl|pla[cçz]a|ronda|ctra|carretera|cam[íi]|via)[./]*$/i;
const PREPOSITION_PATTERN = /^(d['’]|de$|dels?$)/i;

function toAddressResults(streetText, places) {
  const label = streetText.trim();
  if (label === '') return [];
  return places.map(({ town, lat, lng }) => ({
    label,
    town,
    lat,
    lng,
    kind: 'address',
    detail: town,
  }));
}

function matchCommaSeparatedAddress(text) {
  if (!text.includes(',')) return [];
  const segments = text.split(',');
  const getStreetText = (townIndex) => segments.slice(0, townIndex).join(',');
  const lastIndex = segments.length - 1;
  // The first complete name wins, since a province or a country can follow the town.
  for (let index = 1; index < lastIndex; index += 1) {
    const place = findTown(segments[index]);
    if (place) return toAddressResults(getStreetText(index), [place]);
  }
  const [townText] = segments[lastIndex].split('(');
  if (!TOWN_TEXT_PATTERN.test(townText)) return [];
  return toAddressResults(getStreetText(lastIndex), matchPlaces(townText));
}

function matchSpaceSeparatedAddress(text) {
  const [, numberedStreet, townText] = STREET_WITH_NUMBER_PATTERN.exec(text) ?? [];
  if (numberedStreet && TOWN_TEXT_PATTERN.test(townText)) {
    return toAddressResults(numberedStreet, matchPlaces(townText));
  }
  const words = text.split(' ');
  for (let index = 1; index < words.length; index += 1) {
    const places = matchExactName(words.slice(index).join(' '));
    if (places.length === 0) continue;
    const streetText = words.slice(0, index).join(' ');
    const isStreetName =
      STREET_TYPE_PATTERN.test(streetText) || PREPOSITION_PATTERN.test(words[index]);
    return isStreetName ? [] : toAddressResults(streetText, places);
  }
  return [];
}

/** Reads `Barcelona, carrer Mallorca 401` and `Vic plaça major`. */
function matchTownFirstAddress(text) {
  const words = text.split(' ');
  const streetIndex = words.findIndex((word) => STREET_TYPE_PATTERN.test(word));
  const place = streetIndex > 0 && findTown(words.slice(0, streetIndex).join(' '));
  return place ? toAddressResults(words.slice(streetIndex).join(' '), [place]) : [];
}

/** Reads a street and a town. The index has no streets, so a result has the town's coordinates. */
export function matchAddress(searchText) {
  const text = removePostcodes(searchText)
    .replace(/\s+/g, ' ')
    .trim()
    .replace(REGION_SUFFIX_PATTERN, '');
  for (const match of [
    matchTownFirstAddress,
    matchCommaSeparatedAddress,
    matchSpaceSeparatedAddress,
  ]) {
    const results = match(text);
    if (results.length > 0) return results;
  }
  return [];
}
