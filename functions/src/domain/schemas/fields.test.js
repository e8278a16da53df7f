import { assert, constantFrom, property, string } from 'fast-check';

import { createNullableSchema, createTextSchema, webUrlSchema } from './fields.js';

test.each([
  [' HTTPS://Example.cat ', 'https://Example.cat'],
  ['http://example.cat:8080/festa?dia=1#nit', 'http://example.cat:8080/festa?dia=1#nit'],
  ['https://fundació.cat/@colla', 'https://fundació.cat/@colla'],
  ['https://col·lectiu.cat', 'https://col·lectiu.cat'],
  ['  ', null],
  [undefined, null],
])('an optional URL %j parses as %j', (input, expected) => {
  expect(createNullableSchema(webUrlSchema).parse(input)).toBe(expected);
});

test.each([
  'example.cat/festa',
  'javascript:alert(1)',
  'ftp://example.cat',
  'https://',
  'https://example.cat@example.com',
  'https://example.cat/festa major',
  'https://www.example,cat',
  'https://example.cat:festa',
  'https://example.com\\.example.cat',
  'https://example.cat/\0',
])('webUrlSchema refuses %j', (input) => {
  expect(webUrlSchema.safeParse(input).error.issues).toMatchObject([{ message: 'urlFormat' }]);
});

describe('createTextSchema', () => {
  const schema = createTextSchema({ max: 100 }, 'textLength');

  test('keeps a whole emoji and removes half of one', () => {
    expect(schema.parse('Festa 🎉 🎉'.slice(0, -1))).toBe('Festa 🎉');
  });

  test('returns well-formed text for any sequence of surrogates', () => {
    const texts = string({ unit: constantFrom('a', ' ', '\ud83c', '\udf89') });

    assert(
      property(texts, (text) => {
        expect(schema.parse(text).isWellFormed()).toBe(true);
      }),
    );
  });
});
