import { normaliseText } from '../text.js';

const STOP_WORDS = new Set('el la els les l es lo los las s d de del dels en i y'.split(' '));
const WORD_BY_VARIANT = new Map([
  ['st', 'sant'],
  ['san', 'sant'],
  ['sta', 'santa'],
  ['playa', 'platja'],
]);

/**
 * Returns the forms of a name or search text that matching compares, without case, accents,
 * punctuation, articles or abbreviations. `compact` makes `Vila-seca` equal `Vilaseca`.
 */
export function buildNameKey(text) {
  const allWords = normaliseText(text).split(' ');
  const significantWords = allWords.filter((word) => !STOP_WORDS.has(word));
  // `Les` is a municipality, and `la` can be the first letters of a name.
  const words = (significantWords.length > 0 ? significantWords : allWords).map(
    (word) => WORD_BY_VARIANT.get(word) ?? word,
  );
  return { words, compact: words.join(''), spaced: ` ${words.join(' ')}` };
}

/** Returns a predicate of a name key: true if every word of searchKey begins one of its words. */
export function createWordPrefixMatcher(searchKey) {
  const prefixes = searchKey.words.map((word) => ` ${word}`);
  return (nameKey) => prefixes.every((prefix) => nameKey.spaced.includes(prefix));
}
