import { CATEGORIES, LANGUAGES, languageSchema, SETTINGS } from '@cercavila/functions/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { z } from 'zod';

const textSchema = z.string().default('');
const withNullDefault = (schema) => schema.nullable().default(null);
const instantSchema = withNullDefault(z.iso.datetime());
const translationSchema = z.object({ title: textSchema, description: textSchema }).prefault({});

// A saved photo has a `url`. A new one has a `documentPath`, or the `sourceId` of the photo to copy.
const photoSchema = z.object({
  id: z.uuid(),
  url: withNullDefault(z.string()),
  documentPath: withNullDefault(z.string()),
  sourceId: withNullDefault(z.uuid()),
});

/** The shape of the editor's values, as typed: validateForm applies the rules. Parsing copies them. */
export const formValuesSchema = z.object({
  photo: withNullDefault(photoSchema),
  title: textSchema,
  description: textSchema,
  category: withNullDefault(z.enum(CATEGORIES)),
  startAt: instantSchema,
  endAt: instantSchema,
  lat: withNullDefault(z.number()),
  lng: withNullDefault(z.number()),
  isLocationApproximate: z.boolean().default(false),
  addressText: textSchema,
  town: textSchema,
  setting: withNullDefault(z.enum(SETTINGS)),
  isFree: z.boolean().default(false),
  priceEur: textSchema,
  sourceUrl: textSchema,
  originalLanguage: languageSchema,
  translations: z
    .object(Object.fromEntries(LANGUAGES.map((language) => [language, translationSchema])))
    .prefault({}),
  // In a duplicate, the dates of the original.
  sourceSchedule: withNullDefault(z.object({ startAt: z.iso.datetime(), endAt: instantSchema })),
});

function formatPriceInput(priceEur, language) {
  if (priceEur === null) return '';
  const text = priceEur.toFixed(Number.isInteger(priceEur) ? 0 : 2);
  return language === 'en' ? text : text.replace('.', ',');
}

export function createEmptyValues(language) {
  return formValuesSchema.parse({ originalLanguage: language });
}

export function toFormValues(activity, language) {
  return formValuesSchema.parse({
    ...activity,
    priceEur: formatPriceInput(activity.priceEur, language),
    sourceUrl: activity.sourceUrl ?? '',
  });
}

/** Returns the values of a copy without dates, whose photo will be stored as photoId. */
export function toDuplicateValues(activity, language, photoId) {
  const { startAt, endAt, photo } = activity;
  const copy = {
    ...activity,
    startAt: null,
    endAt: null,
    sourceSchedule: startAt && { startAt, endAt },
    photo: photo && { id: photoId, url: photo.url, sourceId: photo.id },
  };
  return toFormValues(copy, language);
}

/** Returns the names of the fields whose values differ. */
export function getChangedFields(values, otherValues) {
  return Object.keys(values).filter(
    (field) => replaceEqualDeep(values[field], otherValues[field]) !== values[field],
  );
}

export function areValuesEqual(values, otherValues) {
  return getChangedFields(values, otherValues).length === 0;
}

export function getTranslationLanguages(originalLanguage) {
  return LANGUAGES.filter((language) => language !== originalLanguage);
}

export function hasTranslationText({ title, description }) {
  return Boolean(title.trim() || description.trim());
}
