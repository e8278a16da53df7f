import {
  createNullableSchema,
  formatEuros,
  LIMITS,
  parsePriceEur,
} from '@cercavila/functions/domain';
import { z } from 'zod';

import { querySchema } from './searchQuery.js';

const maxPriceSchema = createNullableSchema(
  z
    .string()
    .transform(parsePriceEur)
    .pipe(z.number('priceFormat').max(LIMITS.priceEur.max, 'priceRange')),
);

/** Parses the form's values, whose maxPriceEur is text, as the fields of DEFAULT_FILTERS. */
export const filtersFormSchema = z.preprocess(
  // The price field is hidden while freeOnly is on, so its text must not block Apply.
  (values) => (values.freeOnly ? { ...values, maxPriceEur: '' } : values),
  querySchema
    .omit({ dateShortcut: true, searchText: true })
    .extend({ maxPriceEur: maxPriceSchema }),
);

export function toFiltersFormValues({ dateShortcut, searchText, ...filters }, language) {
  const priceText = filters.maxPriceEur === null ? '' : formatEuros(filters.maxPriceEur, language);
  // The field shows the currency sign itself.
  return { ...filters, maxPriceEur: priceText.replace(/\s€$/, '') };
}
