import { CATEGORIES, languageSchema } from '@cercavila/functions/domain';
import { z } from 'zod';

const textFields = { title: z.string(), description: z.string() };

/** A published activity as read from the phone's storage. Checks what the screens rely on. */
export const storedActivitySchema = z.looseObject({
  ...textFields,
  id: z.string(),
  translations: z.partialRecord(languageSchema, z.object(textFields).partial()),
  category: z.enum(CATEGORIES),
  startAt: z.iso.datetime(),
  endAt: z.iso.datetime().nullable(),
  addressText: z.string(),
  town: z.string(),
  lat: z.number(),
  lng: z.number(),
  priceEur: z.number().nullable(),
});
