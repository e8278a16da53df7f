import { z } from 'zod';

import { ORGANISER_KINDS } from '../constants.js';
import { LIMITS } from '../limits.js';
import { createNullableSchema, createTextSchema, languageSchema, webUrlSchema } from './fields.js';

export const displayNameSchema = createTextSchema(LIMITS.displayNameLength, 'displayNameLength');

export const updateUserSchema = z.object({
  displayName: displayNameSchema.optional(),
  language: languageSchema.optional(),
});

export const organiserProfileSchema = z.object({
  name: createTextSchema(LIMITS.organiserNameLength, 'organiserNameLength'),
  kind: z.enum(ORGANISER_KINDS, 'kindRequired'),
  town: createTextSchema(LIMITS.townLength, 'townLength').min(1, 'townRequired'),
  website: createNullableSchema(webUrlSchema),
});
