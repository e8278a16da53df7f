/** A fault in one row. The row is reported and skipped, and the other rows load. */
export class RowError extends Error {
  name = 'RowError';
}
