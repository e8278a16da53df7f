import { encodeCursor } from '../src/http/cursor.js';

const UNKNOWN_ID = '7f3c1c1e-5d0b-4a54-9a57-3f1d2b6c8e90';

const FORGED_CURSORS = [
  null,
  {},
  [],
  [0, 0, 'a/b'],
  [-Number.MAX_SAFE_INTEGER, 1e308, UNKNOWN_ID],
  ['0000-01-01T00:00:00Z', UNKNOWN_ID],
  ['2027-01-01T00:00:00Z', '..'],
].map(encodeCursor);

/** Text that breaks encoders, Firestore paths, object keys, patterns, headers or date arithmetic. */
export const EDGE_TEXTS = [
  '',
  '  ',
  'lone surrogate \ud83d',
  '\udc00 lone surrogate',
  'null \0 character',
  'line\r\nSet-Cookie: a=b',
  '🎉'.repeat(30),
  '\ufdfa'.repeat(60),
  'x'.repeat(1600),
  '__proto__',
  '__name__',
  'constructor',
  '..',
  '/users//owner/',
  '([*+?\\ pattern',
  '%E0%A4%A',
  'https://example.cat/\ud800\0',
  '91.5, 181.5',
  '0000-01-01',
  '2027-02-30',
  '2999-12-31',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '0000-01-01T00:00:00+23:59',
  '9999-12-31T23:59:59Z',
  '9999-12-31T23:59:59-23:59',
  '00000000-0000-0000-0000-000000000000',
  'ffffffff-ffff-ffff-ffff-ffffffffffff',
  UNKNOWN_ID.toUpperCase(),
];

/** EDGE_TEXTS, and the JSON values of other types that break careless code. */
export const EDGE_VALUES = [
  ...EDGE_TEXTS,
  ...FORGED_CURSORS,
  ...[0, -1, 1, 0.1 + 0.2, 90, -90, 180, 2 ** 53, Number.MAX_VALUE, Number.MIN_VALUE],
  ...[null, true, false, [], {}, [null], ['__proto__', '\ud800'], [UNKNOWN_ID, UNKNOWN_ID]],
  JSON.parse('{ "__proto__": { "title": "Polluted" } }'),
  { toString: null, length: 1e9 },
  { en: { title: '\ud800', description: '\0' } },
];
