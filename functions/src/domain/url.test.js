import { webUrlSchema } from './schemas/fields.js';
import { addDefaultScheme } from './url.js';

test.each([
  [' HTTPS://Example.cat ', 'https://Example.cat'],
  ['example.cat/festa', 'https://example.cat/festa'],
  ['example.cat:8443/festa', 'https://example.cat:8443/festa'],
  ['http://example.cat', 'http://example.cat'],
])('the typed URL %j is stored as %j', (text, expected) => {
  expect(webUrlSchema.parse(addDefaultScheme(text))).toBe(expected);
});

test.each([
  'javascript:alert(1)',
  'ftp://example.cat',
  'anna@example.cat',
  'festa major',
  'https://',
])('the typed URL %j is refused', (text) => {
  expect(webUrlSchema.safeParse(addDefaultScheme(text)).success).toBe(false);
});
