import { addDefaultScheme, webUrlSchema } from '../../domain/index.js';

/** Returns the text as an http or https URL, by the rules of the activity editor, or null. */
export function parseUrl(text) {
  return text ? (webUrlSchema.safeParse(addDefaultScheme(text)).data ?? null) : null;
}
