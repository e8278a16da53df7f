import { z } from 'zod';

import { CATEGORIES, SETTINGS } from '../constants.js';
import { LIMITS } from '../limits.js';
import { latitudeSchema, longitudeSchema, uuidSchema } from './fields.js';

// The day after 9999-12-31, at which a range would end, has no YYYY-MM-DD form.
export const daySchema = z.iso.date().startsWith('2', 'The year must be between 2000 and 2999');

export const searchMarkersSchema = z
  .object({
    originLat: latitudeSchema,
    originLng: longitudeSchema,
    radiusKm: z.number().min(LIMITS.radiusKm.min).max(LIMITS.radiusKm.max),
    dateFrom: daySchema.nullish(),
    dateTo: daySchema.nullish(),
    categories: z.array(z.enum(CATEGORIES)).max(CATEGORIES.length).default([]),
    maxPriceEur: z.number().min(0).max(LIMITS.priceEur.max).nullish(),
    freeOnly: z.boolean().default(false),
    setting: z.enum(['any', ...SETTINGS]).default('any'),
    searchText: z.string().max(LIMITS.searchTextLength.max).default(''),
    isLongRunning: z.boolean().nullish(),
    excludedOrganiserIds: z.array(z.string()).max(LIMITS.maxHiddenOrganisers).default([]),
  })
  .refine(({ dateFrom, dateTo }) => !dateFrom || !dateTo || dateFrom <= dateTo, {
    path: ['dateTo'],
    error: 'dateTo must not be earlier than dateFrom',
  });

export const searchActivitiesSchema = searchMarkersSchema.safeExtend({
  limit: z.int().min(1).max(LIMITS.pageSize.max).default(LIMITS.pageSize.default),
  cursor: z.string().nullish(),
});

export const getActivitiesSchema = z.object({ ids: z.array(uuidSchema).max(LIMITS.pageSize.max) });

export const favouriteSchema = z.object({ activityId: uuidSchema });
