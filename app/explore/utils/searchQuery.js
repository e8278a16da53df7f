// A `query` is what the user selected. `searchFilters` is the request body that it yields today.
import {
  DATE_SHORTCUTS,
  daySchema,
  getShortcutRange,
  LIMITS,
  searchMarkersSchema,
  toMadridInstant,
} from '@cercavila/functions/domain';
import { hashKey } from '@tanstack/react-query';
import { z } from 'zod';

/** The fields of a query that the Filters sheet edits. */
export const DEFAULT_FILTERS = {
  categories: [],
  radiusKm: LIMITS.radiusKm.default,
  dateRange: null,
  maxPriceEur: null,
  freeOnly: false,
  setting: 'any',
};

export const DEFAULT_QUERY = { ...DEFAULT_FILTERS, dateShortcut: 'any', searchText: '' };

const { categories, radiusKm, maxPriceEur, freeOnly, setting, searchText } =
  searchMarkersSchema.shape;

export const querySchema = z.object({
  categories,
  radiusKm,
  dateRange: z
    .object({ dateFrom: daySchema, dateTo: daySchema })
    .refine(({ dateFrom, dateTo }) => dateFrom <= dateTo)
    .nullable(),
  maxPriceEur: maxPriceEur.default(null),
  freeOnly,
  setting,
  dateShortcut: z.enum(DATE_SHORTCUTS),
  searchText,
});

/** Returns a string that is equal for two queries if and only if they select the same. */
export function getQueryHash(query) {
  return hashKey([
    { ...query, categories: [...query.categories].sort(), searchText: query.searchText.trim() },
  ]);
}

/** Removes the days before today from dateRange. A range that has passed yields to the shortcut. */
export function removePastDays(query, today) {
  const { dateRange } = query;
  if (!dateRange || dateRange.dateFrom >= today) return query;
  const { dateTo } = dateRange;
  return { ...query, dateRange: dateTo < today ? null : { dateFrom: today, dateTo } };
}

/** Returns `{ dateFrom, dateTo }`, or `{}` for any date. dateRange overrides dateShortcut. */
export function getSearchedDays({ dateRange, dateShortcut }, today) {
  return dateRange ?? getShortcutRange(dateShortcut, toMadridInstant(today));
}

/** Returns a body for searchMarkers or searchActivities. */
export function buildSearchFilters(query, { origin, today, excludedOrganiserIds }) {
  const { dateRange, dateShortcut, ...fields } = query;
  return {
    ...fields,
    searchText: query.searchText.trim(),
    ...getSearchedDays(query, today),
    originLat: origin.lat,
    originLng: origin.lng,
    excludedOrganiserIds,
  };
}

/** Returns how many sections of the Filters sheet differ from DEFAULT_FILTERS. */
export function countActiveFilters(query) {
  return [
    query.categories.length > 0,
    query.radiusKm !== DEFAULT_FILTERS.radiusKm,
    query.dateRange !== null,
    query.freeOnly || query.maxPriceEur !== null,
    query.setting !== DEFAULT_FILTERS.setting,
  ].filter(Boolean).length;
}

/**
 * Identifies a list of results. It omits excludedOrganiserIds, so that hiding an organiser keeps
 * the loaded pages and the scroll position.
 */
export function getSearchKey({ excludedOrganiserIds, ...searchFilters }) {
  return hashKey([searchFilters]);
}
