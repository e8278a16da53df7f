import { addDefaultScheme, webUrlSchema } from '../../domain/index.js';
import { memoise } from '../memoise.js';

/** Returns the text as an http or https URL, by the rules of the activity editor, or null. */
export const parseUrl = memoise((text) =>
  text ? (webUrlSchema.safeParse(addDefaultScheme(text)).data ?? null) : null,
);
