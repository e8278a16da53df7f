import {
  formatEuros,
  formatKilometres,
  getMadridDay,
  joinParts,
} from '@cercavila/functions/domain';

import { formatDateRange } from './dateRange.js';
import { getOriginPlaceName } from './origin.js';
import { getSearchedDays } from './searchQuery.js';

const MINUTE_MS = 60_000;
const MAX_NAMED_CATEGORY_COUNT = 2;

/** Names a shortcut only on the day of the search: later, "Today" would mean other dates. */
function describeDates({ query, fetchedAt }, { t, language, today }) {
  const fetchedDay = getMadridDay(fetchedAt);
  const days = getSearchedDays(query, fetchedDay);
  if (!days.dateFrom) return t('explore.filters.anyDate');
  if (query.dateRange || fetchedDay !== today) return formatDateRange(days, { language, today });
  return t(`explore.shortcuts.${query.dateShortcut}`);
}

function describeCategories({ categories }, t) {
  return categories.length > MAX_NAMED_CATEGORY_COUNT
    ? t('explore.cache.categoryCount', { categoryCount: categories.length })
    : categories.map((category) => t(`common.categories.${category}`)).join(', ');
}

function describePrice({ freeOnly, maxPriceEur }, { t, language }) {
  if (freeOnly) return t('explore.freeOnly');
  if (maxPriceEur === null) return null;
  return t('explore.cache.maxPrice', { price: formatEuros(maxPriceEur, language) });
}

/**
 * Names the search behind the results, such as "Girona, 25 km · Today · Free only".
 * @param {{ t: Function, language: string, today: string }} formatContext
 */
export function describeSearch(results, formatContext) {
  const { query, origin } = results;
  const { t, language } = formatContext;
  const searchText = query.searchText.trim();
  return joinParts([
    searchText && t('explore.cache.searchText', { searchText }),
    `${getOriginPlaceName(origin, t)}, ${formatKilometres(query.radiusKm, language)}`,
    describeDates(results, formatContext),
    describeCategories(query, t),
    describePrice(query, formatContext),
    query.setting !== 'any' && t(`common.settings.${query.setting}`),
  ]);
}

/** Returns the age of the results, such as "2 hours ago". */
export function describeAge({ fetchedAt }, { t, now }) {
  const minuteCount = Math.floor((now.getTime() - Date.parse(fetchedAt)) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return t('explore.age.now');
  if (hourCount < 1) return t('explore.age.minutes', { count: minuteCount });
  if (hourCount < 24) return t('explore.age.hours', { count: hourCount });
  return t('explore.age.days', { count: Math.floor(hourCount / 24) });
}
