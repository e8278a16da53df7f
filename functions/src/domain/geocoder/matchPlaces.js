import { createLazyValue } from './createLazyValue.js';
import { isWithinOneEdit } from './isWithinOneEdit.js';
import { buildNameKey, createWordPrefixMatcher } from './nameKey.js';
import { getPlaces } from './places.js';

const MIN_TYPO_LENGTH = 4;
const MIN_COMARCA_SEARCH_LENGTH = 4;
// What can follow any name, besides its own municipality, comarca and province.
const GENERIC_AREAS =
  'centre centro center ciutat ciudad city poble pueblo catalunya cataluna catalonia espanya espana spain';
// A Barcelona district outnumbers most towns, but is the less likely target of a search.
const NON_MUNICIPALITY_WEIGHT = 0.2;

const isMunicipality = (place) => place.kind === 'municipality';
const getWeight = (place) =>
  place.population * (isMunicipality(place) ? 1 : NON_MUNICIPALITY_WEIGHT);

/** Returns a name key with its `place` for every name and alias, by descending weight. */
const getEntries = createLazyValue(() =>
  [...getPlaces()]
    .sort((first, second) => getWeight(second) - getWeight(first))
    .flatMap((place) =>
      [place.label, ...place.aliases].map((name) => ({ ...buildNameKey(name), place })),
    ),
);

const getPlacesByName = createLazyValue(() => {
  const placesByName = new Map();
  for (const { compact, place } of getEntries()) {
    placesByName.set(compact, new Set(placesByName.get(compact)).add(place));
  }
  return placesByName;
});

/** Returns a name key for each comarca, with its municipalities as `places` by descending weight. */
const getComarcaEntries = createLazyValue(() => {
  const municipalities = filterPlaces((entry) => isMunicipality(entry.place));
  return [...new Set(municipalities.map((place) => place.comarca))].map((comarca) => ({
    ...buildNameKey(comarca),
    places: municipalities.filter((place) => place.comarca === comarca),
  }));
});

function filterPlaces(matchesEntry, entries = getEntries()) {
  return [...new Set(entries.filter(matchesEntry).map((entry) => entry.place))];
}

/** Returns the places with exactly this name or alias, municipalities first. */
export function matchExactName(name) {
  const places = [...(getPlacesByName().get(buildNameKey(name).compact) ?? [])];
  return [...places.filter(isMunicipality), ...places.filter((place) => !isMunicipality(place))];
}

/**
 * Returns the municipalities whose name begins with these words, such as `Vilafranca`. A full stop
 * abbreviates the last of several words: `Sant Boi de Llob.`.
 */
export function matchShortName(name) {
  const { spaced, words } = buildNameKey(name);
  const prefix = words.length > 1 && name.endsWith('.') ? spaced : `${spaced} `;
  return filterPlaces((entry) => entry.spaced.startsWith(prefix)).filter(isMunicipality);
}

function isMistypedPrefix(typedText, name) {
  const { length } = typedText;
  if (length <= MIN_TYPO_LENGTH) return name.startsWith(typedText);
  return [length, length - 1, length + 1].some((prefixLength) =>
    isWithinOneEdit(typedText, name.slice(0, prefixLength)),
  );
}

function matchMistypedName({ compact, words }) {
  // A digit is a house number, not a typo.
  if (compact.length < MIN_TYPO_LENGTH || /\d/.test(compact)) return [];
  // One typo leaves either the first two letters or those from the fourth on intact.
  const head = ` ${words[0].slice(0, 2)}`;
  const tail = (words[0].length > MIN_TYPO_LENGTH ? words[0] : compact).slice(3);
  const candidates = getEntries().filter(
    (entry) => entry.spaced.includes(head) || entry.compact.includes(tail),
  );
  return [
    (entry) => isWithinOneEdit(compact, entry.compact),
    (entry) => isMistypedPrefix(compact, entry.compact),
    (entry) =>
      words.every((word) => entry.words.some((nameWord) => isMistypedPrefix(word, nameWord))),
  ].flatMap((matchesEntry) => filterPlaces(matchesEntry, candidates));
}

function filterComarcaTowns(matchesEntry) {
  return getComarcaEntries()
    .filter(matchesEntry)
    .flatMap((entry) => entry.places);
}

/** Reads a name followed by its partly typed area: `vic osona`, `Gràcia, Barc`, `Girona centre`. */
function matchNameWithArea({ words }) {
  for (let wordCount = words.length - 1; wordCount > 0; wordCount -= 1) {
    const name = words.slice(0, wordCount).join(' ');
    const matchesArea = createWordPrefixMatcher({ words: words.slice(wordCount) });
    const places = matchExactName(name).filter(({ town, comarca, province }) =>
      matchesArea(buildNameKey(`${town} ${comarca} ${province} ${GENERIC_AREAS}`)),
    );
    if (places.length > 0) return places;
  }
  return [];
}

/**
 * Returns the places that match partly typed text with no typo: exact names, names that begin with
 * it, the towns of the comarca that it names, then names and comarques with a word that begins so.
 */
export function matchLiteralText(searchText) {
  const searchKey = buildNameKey(searchText);
  const { compact } = searchKey;
  if (compact === '') return [];
  const matchesWords = createWordPrefixMatcher(searchKey);
  const places = [
    ...matchExactName(searchText),
    ...filterPlaces((entry) => entry.compact.startsWith(compact)),
    ...filterComarcaTowns((entry) => entry.compact === compact),
    ...filterPlaces(matchesWords),
    ...(compact.length >= MIN_COMARCA_SEARCH_LENGTH ? filterComarcaTowns(matchesWords) : []),
  ];
  return places.length > 0 ? [...new Set(places)] : matchNameWithArea(searchKey);
}

/** Returns the places of matchLiteralText, and corrects a typo only if there are none. */
export function matchPlaces(searchText) {
  const places = matchLiteralText(searchText);
  return places.length > 0 ? places : [...new Set(matchMistypedName(buildNameKey(searchText)))];
}
