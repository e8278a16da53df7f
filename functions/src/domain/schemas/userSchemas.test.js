import { organiserProfileSchema, updateUserSchema } from './userSchemas.js';

const PROFILE = { name: 'Ateneu', kind: 'association', town: 'Cardona' };

test.each([
  ['name', 'A', 'organiserNameLength'],
  ['kind', undefined, 'kindRequired'],
  ['town', ' ', 'townRequired'],
  ['website', 'ateneu', 'urlFormat'],
])('organiserProfileSchema refuses %s %j with %s', (field, input, errorKey) => {
  const { error } = organiserProfileSchema.safeParse({ ...PROFILE, [field]: input });

  expect(error.issues).toMatchObject([{ path: [field], message: errorKey }]);
});

test('updateUserSchema keeps only the writable fields that the body has', () => {
  expect(updateUserSchema.parse({ language: 'es', isOrganiser: true })).toStrictEqual({
    language: 'es',
  });
});
