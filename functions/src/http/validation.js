import { ApiError } from '../domain/index.js';

/** Returns the 400 error for `{ field: errorKeyOrMessage }`. */
export function createValidationError(fieldErrors) {
  const details = Object.entries(fieldErrors).map(([field, message]) => `${field}: ${message}`);
  return new ApiError('invalid_request', `Invalid request. ${details.join('; ')}`, { fieldErrors });
}

/** Returns the parsed input, or throws a 400 with the first error of each field. */
export function parseInput(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fieldErrors = new Map();
  for (const { path, message } of result.error.issues) {
    const field = path.join('.') || 'body';
    if (!fieldErrors.has(field)) fieldErrors.set(field, message);
  }
  throw createValidationError(Object.fromEntries(fieldErrors));
}
