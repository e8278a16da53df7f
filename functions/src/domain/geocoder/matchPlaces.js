import { createLazyValue } from './createLazyValue.js';
import { isWithinOneEdit } from './isWithinOneEdit.js';
import { buildNameKey, createWordPrefixMatcher } from './nameKey.js';
import { getPlaces } from './places.js';

const MIN_TYPO_LENGTH = 4;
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

function filterPlaces(matchesEntry, entries = getEntries()) {
  return [...new Set(entries.filter(matchesEntry).map((entry) => entry.place))];
}

/** Returns the places with exactly this name or alias, municipalities first. */
export function matchExactName(name) {
  const { compact } = buildNameKey(name);
  const places = filterPlaces((entry) => entry.compact === compact);
  return [...places.filter(isMunicipality), ...places.filter((place) => !isMunicipality(place))];
}

/** Returns the municipalities whose name begins with these whole words, such as `Vilafranca`. */
export function matchShortName(name) {
  const prefix = `${buildNameKey(name).spaced} `;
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

/** Returns true if a name matches searchText as it was typed, without correcting a typo. */
export function hasLiteralMatch(searchText) {
  const searchKey = buildNameKey(searchText);
  const matchesWords = createWordPrefixMatcher(searchKey);
  return getEntries().some(
    (entry) => entry.compact.startsWith(searchKey.compact) || matchesWords(entry),
  );
}

/**
 * Returns the places that match partly typed text: exact names, then names that begin with it,
 * then names with a word that does. A typo is considered only if nothing else matches.
 */
export function matchPlaces(searchText) {
  const searchKey = buildNameKey(searchText);
  if (searchKey.compact === '') return [];
  const places = [
    ...matchExactName(searchText),
    ...filterPlaces((entry) => entry.compact.startsWith(searchKey.compact)),
    ...filterPlaces(createWordPrefixMatcher(searchKey)),
  ];
  return [...new Set(places.length > 0 ? places : matchMistypedName(searchKey))];
}
