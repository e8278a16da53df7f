import { CsvError, parse } from 'csv-parse/sync';

import { InputError } from '../../cli/InputError.js';
import { assertRowCount } from '../assertRowCount.js';

const CONTENT_PATTERN = /[\p{L}\p{N}]/u;

/**
 * Returns `{ line, values }` for each record from firstLine on that holds a letter or a digit.
 * `line` is where the record starts. text must have LF line ends.
 */
export function parseRecords(text, { delimiter, firstLine = 1, shouldSkipErrors = false }) {
  const records = [];
  let line = 1;
  function collectRecord(values, { lines: lastLine }) {
    const hasContent = values.some((value) => CONTENT_PATTERN.test(value));
    if (hasContent && line >= firstLine) records.push({ line, values });
    assertRowCount(records.length);
    line = lastLine + 1;
  }

  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      ltrim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_error: shouldSkipErrors,
      on_record: collectRecord,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new InputError(
      `The row at line ${line} is not valid CSV. Check its quotation marks. (${error.code})`,
    );
  }
  return records;
}
