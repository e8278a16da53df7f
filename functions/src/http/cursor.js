import { createValidationError } from './validation.js';

/** Returns the opaque page cursor of a JSON-serialisable position. */
export function encodeCursor(position) {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

/** Returns the position that the cursor holds, or throws a 400 if positionSchema rejects it. */
export function decodeCursor(cursor, positionSchema) {
  const json = Buffer.from(cursor, 'base64url').toString();
  try {
    return positionSchema.parse(JSON.parse(json));
  } catch (error) {
    if (!['SyntaxError', 'ZodError'].includes(error.name)) throw error;
    throw createValidationError({ cursor: 'cursor must be the nextCursor of a previous response' });
  }
}
