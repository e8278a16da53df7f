import { activityFieldsSchema, saveActivitySchema } from './activitySchemas.js';

const parseFields = (fields) => activityFieldsSchema.safeParse({ title: 'Fira', ...fields });

test.each([
  ['title', '  Fira  ', 'Fira'],
  ['startAt', '2027-04-03T11:00:00+02:00', '2027-04-03T09:00:00.000Z'],
  ['priceEur', 8.5, 8.5],
  ['priceEur', 19.99, 19.99],
  ['category', '', null],
  ['translations', { en: { title: 'Fair' } }, { en: { title: 'Fair', description: '' } }],
])('parses %s %j as %j', (field, input, expected) => {
  expect(parseFields({ [field]: input }).data[field]).toEqual(expected);
});

test.each([
  ['title', ' ab ', 'titleLength'],
  ['priceEur', 0, 'priceZero'],
  ['priceEur', -1, 'priceRange'],
  ['priceEur', 10_000, 'priceRange'],
  ['priceEur', 8.505, 'priceFormat'],
  ['priceEur', '8', 'priceFormat'],
  ['sourceUrl', 'javascript:alert(1)', 'urlFormat'],
  ['startAt', '9999-12-31T23:00:00-05:00', 'dateTooFar'],
])('refuses %s %j with %s', (field, input, errorKey) => {
  const [issue] = parseFields({ [field]: input }).error.issues;

  expect(issue).toMatchObject({ path: [field], message: errorKey });
});

test('accepts every price in whole cents', () => {
  const prices = Array.from({ length: 2000 }, (_, index) => (1 + index * 499) / 100);

  expect(prices.filter((priceEur) => !parseFields({ priceEur }).success)).toEqual([]);
});

test('saveActivitySchema compares endAt with startAt as instants', () => {
  const { error } = saveActivitySchema.safeParse({
    id: '0b9c5f0e-6a51-4b0c-9d0a-3f1f6f2f8a11',
    title: 'Fira',
    startAt: '2027-04-03T10:00:00Z',
    endAt: '2027-04-03T11:00:00+02:00',
  });

  expect(error.issues).toMatchObject([{ path: ['endAt'], message: 'endBeforeStart' }]);
});
