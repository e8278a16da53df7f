import {
  addDays,
  getMadridDay,
  isLongRunning,
  matchesMaxPrice,
  normaliseText,
  toMadridInstant,
} from '../domain/index.js';

function createDatePredicate(query, now) {
  const rangeStartMs = toMadridInstant(query.dateFrom ?? getMadridDay(now)).getTime();
  const rangeEndMs = query.dateTo ? toMadridInstant(addDays(query.dateTo, 1)).getTime() : Infinity;
  const expectedLongRunning = query.isLongRunning ?? null;

  // An activity that ends at 00:00 belongs to the day that begins then only if it also starts then.
  const overlapsRange = ({ startMs, endMs }) =>
    startMs < rangeEndMs && (endMs > rangeStartMs || startMs === rangeStartMs);

  if (expectedLongRunning === null) return overlapsRange;
  return (entry) =>
    overlapsRange(entry) && isLongRunning(entry, rangeStartMs) === expectedLongRunning;
}

function createFieldPredicates(query) {
  const { categories, freeOnly, maxPriceEur = null, setting } = query;
  const excludedIds = new Set(query.excludedOrganiserIds);
  return [
    categories.length > 0 && (({ activity }) => categories.includes(activity.category)),
    freeOnly && (({ activity }) => activity.isFree),
    maxPriceEur !== null && (({ activity }) => matchesMaxPrice(activity, maxPriceEur)),
    setting !== 'any' && (({ activity }) => activity.setting === setting),
    excludedIds.size > 0 && (({ activity }) => !excludedIds.has(activity.organiserId)),
  ].filter(Boolean);
}

function createTextPredicates({ searchText }) {
  const words = new Set(normaliseText(searchText).split(' ').filter(Boolean));
  return Array.from(words, (word) => {
    const wordPrefix = ` ${word}`;
    return ({ searchableText }) => searchableText.includes(wordPrefix);
  });
}

/**
 * Returns a predicate of an IndexEntry for every filter of the query except its radius.
 * @param {object} query Output of searchMarkersSchema.
 * @param {Date} now
 */
export function createFilter(query, now) {
  const predicates = [
    createDatePredicate(query, now),
    ...createFieldPredicates(query),
    ...createTextPredicates(query),
  ];
  return (entry) => predicates.every((predicate) => predicate(entry));
}
