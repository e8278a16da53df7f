import { activityFieldsSchema } from '../domain/index.js';
import { normaliseContent } from './activityContent.js';

const GIRONA = { lat: 41.9831, lng: 2.8249 };

test.each([
  ['clears priceEur if isFree', { isFree: true, priceEur: 8 }, 'priceEur', null],
  ['takes an empty town from the coordinates', GIRONA, 'town', 'Girona'],
  ['keeps a corrected town', { ...GIRONA, town: 'Salt' }, 'town', 'Salt'],
  ['leaves town empty without coordinates', {}, 'town', ''],
  [
    'drops only the translations that are empty',
    { translations: { es: { title: ' ' }, en: { title: 'Fair' } } },
    'translations',
    { en: { title: 'Fair', description: '' } },
  ],
])('normaliseContent %s', (_, input, field, expected) => {
  const fields = activityFieldsSchema.parse({ title: 'Fira', ...input });

  expect(normaliseContent(fields)[field]).toEqual(expected);
});
