// A rule that a form can break has an error key as its message; the app shows `validation.<key>`.
import { z } from 'zod';

import { LANGUAGES } from '../constants.js';
import { LIMITS } from '../limits.js';

// The host has two labels or more, which can hold accents and the `·` of a .cat domain.
const WEB_URL_PATTERN =
  /^https?:\/\/[\p{L}\d_·-]+(\.[\p{L}\d_·-]+)+(:\d{1,5})?([/?#][^\s\p{Cc}]*)?$/iu;
// Captures a complete pair, so that replacing with $1 removes only lone surrogates.
const SURROGATE_PATTERN = /([\ud800-\udbff][\udc00-\udfff])|[\ud800-\udfff]/g;

// Text that was cut inside an emoji ends in a lone surrogate, which Firestore's UTF-8 cannot hold.
const trimmedTextSchema = z
  .string()
  .overwrite((text) => text.replace(SURROGATE_PATTERN, '$1'))
  .trim();

/** Returns a schema of trimmed text whose length is within `{ min, max }`. */
export function createTextSchema({ min = 0, max }, errorKey) {
  return trimmedTextSchema.min(min, errorKey).max(max, errorKey);
}

/** Returns a schema that parses a missing, null or blank value as null. */
export function createNullableSchema(schema) {
  const isBlank = (value) => value === undefined || (typeof value === 'string' && !value.trim());
  return z.preprocess((value) => (isBlank(value) ? null : value), schema.nullable()).default(null);
}

export const uuidSchema = z.uuid().toLowerCase();
export const languageSchema = z.enum(LANGUAGES);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const webUrlSchema = trimmedTextSchema
  .max(LIMITS.urlLength.max, 'urlLength')
  .regex(WEB_URL_PATTERN, 'urlFormat')
  .overwrite((url) => url.replace(/^https?/i, (scheme) => scheme.toLowerCase()));

export const emptyBodySchema = z.object({});
export const idBodySchema = z.object({ id: uuidSchema });
