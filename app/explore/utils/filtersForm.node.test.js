import { LANGUAGES } from '@cercavila/functions/domain';
import fc from 'fast-check';

import { filtersFormSchema, toFiltersFormValues } from './filtersForm.js';
import { DEFAULT_FILTERS } from './searchQuery.js';

const parseForm = (values) => filtersFormSchema.safeParse({ ...DEFAULT_FILTERS, ...values });

test.each([
  ['8,50', 8.5],
  ['8.50 €', 8.5],
  ['0', 0],
  [' ', null],
])('parses the maximum price %j as %j', (maxPriceEur, expectedPrice) => {
  expect(parseForm({ maxPriceEur }).data.maxPriceEur).toBe(expectedPrice);
});

test.each([
  ['cheap', 'priceFormat'],
  ['-5', 'priceFormat'],
  ['10000', 'priceRange'],
])('rejects the maximum price %j with %s', (maxPriceEur, expectedErrorKey) => {
  expect(parseForm({ maxPriceEur }).error.issues).toMatchObject([
    { path: ['maxPriceEur'], message: expectedErrorKey },
  ]);
});

test('freeOnly discards the maximum price, valid or not', () => {
  expect(parseForm({ freeOnly: true, maxPriceEur: 'cheap' }).data.maxPriceEur).toBeNull();
});

test('an untouched form yields the filters that it was opened with', () => {
  const cents = fc.integer({ min: 0, max: 999_900 });
  fc.assert(
    fc.property(cents, fc.constantFrom(...LANGUAGES), (centCount, language) => {
      const filters = { ...DEFAULT_FILTERS, maxPriceEur: centCount / 100 };

      expect(filtersFormSchema.parse(toFiltersFormValues(filters, language))).toEqual(filters);
    }),
  );
});
