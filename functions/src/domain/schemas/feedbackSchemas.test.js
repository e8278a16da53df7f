import { reportSchema, suggestionSchema } from './feedbackSchemas.js';

const id = '0b9c5f0e-6a51-4b0c-9d0a-3f1f6f2f8a11';

test.each([
  [9, false],
  [10, true],
  [2000, true],
  [2001, false],
])('a suggestion of %i characters, surrounding spaces aside, is valid: %s', (length, expected) => {
  const message = ` ${'a'.repeat(length)} `;

  expect(suggestionSchema.safeParse({ id, message }).success).toBe(expected);
});

test('a report needs a reason but no comment', () => {
  const { error } = reportSchema.safeParse({ activityId: id });

  expect(error.issues).toMatchObject([{ path: ['reason'], message: 'reasonRequired' }]);
});
