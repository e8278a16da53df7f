import { InputError } from '../cli/InputError.js';
import { LIMITS } from '../domain/index.js';

export function assertRowCount(rowCount) {
  if (rowCount > LIMITS.maxImportRows) {
    throw new InputError(
      `The file has over ${LIMITS.maxImportRows} rows, which is the limit. Split it.`,
    );
  }
}
