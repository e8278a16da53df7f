import { z } from 'zod';

/** Returns the schema of a stored array, which drops an unreadable item and keeps the others. */
export function createStoredListSchema(itemSchema) {
  return z.array(itemSchema.nullable().catch(null)).transform((items) => items.filter(Boolean));
}
