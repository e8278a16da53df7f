import { z } from 'zod';

import { CATEGORIES, DEFAULT_LANGUAGE, SETTINGS } from '../constants.js';
import { LIMITS } from '../limits.js';
import {
  createNullableSchema,
  createTextSchema,
  languageSchema,
  latitudeSchema,
  longitudeSchema,
  uuidSchema,
  webUrlSchema,
} from './fields.js';

// Instants are compared as strings. The pipe refuses one whose year in UTC is not of four digits.
const instantSchema = z.iso
  .datetime({ offset: true })
  .transform((instant) => new Date(instant).toISOString())
  .pipe(z.iso.datetime('dateTooFar'));

const descriptionSchema = createTextSchema(LIMITS.descriptionLength, 'descriptionLength');

const priceEurSchema = z
  .number('priceFormat')
  .refine((priceEur) => priceEur !== 0, 'priceZero')
  .min(LIMITS.priceEur.min, 'priceRange')
  .max(LIMITS.priceEur.max, 'priceRange')
  .multipleOf(0.01, 'priceFormat');

export const translationSchema = z.object({
  title: createTextSchema({ max: LIMITS.titleLength.max }, 'titleLength').default(''),
  description: descriptionSchema.default(''),
});

/** The editable fields, as a draft requires them. getPublishErrors adds the rules of publishing. */
export const activityFieldsSchema = z
  .object({
    title: createTextSchema(LIMITS.titleLength, 'titleLength'),
    description: descriptionSchema.default(''),
    originalLanguage: languageSchema.default(DEFAULT_LANGUAGE),
    category: createNullableSchema(z.enum(CATEGORIES)),
    startAt: createNullableSchema(instantSchema),
    endAt: createNullableSchema(instantSchema),
    addressText: createTextSchema(LIMITS.addressLength, 'addressLength').default(''),
    lat: createNullableSchema(latitudeSchema),
    lng: createNullableSchema(longitudeSchema),
    isLocationApproximate: z.boolean().default(false),
    town: createTextSchema(LIMITS.townLength, 'townLength').default(''),
    setting: createNullableSchema(z.enum(SETTINGS)),
    isFree: z.boolean().default(false),
    priceEur: createNullableSchema(priceEurSchema),
    sourceUrl: createNullableSchema(webUrlSchema),
    photoId: createNullableSchema(uuidSchema),
    translations: z.partialRecord(languageSchema, translationSchema).default({}),
  })
  .refine(({ startAt, endAt }) => !startAt || !endAt || startAt <= endAt, {
    path: ['endAt'],
    error: 'endBeforeStart',
  });

export const saveActivitySchema = activityFieldsSchema.safeExtend({
  id: uuidSchema,
  shouldPublish: z.boolean().default(false),
  expectedUpdatedAt: createNullableSchema(instantSchema),
});

export const listOwnActivitiesSchema = z.object({
  status: z.enum(['draft', 'published', 'unpublished', 'past']).nullish(),
  cursor: z.string().nullish(),
});

export const copyPhotoSchema = z.object({ id: uuidSchema, sourceId: uuidSchema });
