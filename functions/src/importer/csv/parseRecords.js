import { CsvError, parse } from 'csv-parse/sync';

import { InputError } from '../../cli/InputError.js';

const CONTENT_PATTERN = /[\p{L}\p{N}]/u;

/**
 * Returns `{ line, values }` for each record from firstLine on that holds a letter or a digit.
 * `line` is where the record starts. text must have LF line ends.
 */
export function parseRecords(text, { delimiter, firstLine = 1, shouldSkipErrors = false }) {
  const records = [];
  let line = 1;
  function collectRecord(rawValues, { lines: lastLine }) {
    const values = rawValues.map((value) => value.trim());
    const hasContent = values.some((value) => CONTENT_PATTERN.test(value));
    if (hasContent && line >= firstLine) records.push({ line, values });
    line = lastLine + 1;
  }

  // ltrim nearly doubles the time of parse, and only a quoted value after a space needs it.
  const hasPaddedQuote = new RegExp(`(^|[\\n${delimiter}]) +"`).test(text);
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      ltrim: hasPaddedQuote,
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

/** Returns the length of parseRecords' result, many times faster. firstLine must be 2 or more. */
export function countRecords(text, { delimiter, firstLine }) {
  const quotedValue = `"(?<=(?:^|[\\n${delimiter}]) *")[^"]*(?:""[^"]*)*"`;
  const recordStart = String.raw`\n(?=[^\n\p{L}\p{N}]*[\p{L}\p{N}])`;
  const pattern = new RegExp(`${quotedValue}|${recordStart}`, 'gu');
  pattern.lastIndex = text
    .split('\n', firstLine - 2)
    .reduce((sum, line) => sum + line.length + 1, 0);

  let recordCount = 0;
  while (pattern.test(text)) {
    if (text[pattern.lastIndex - 1] === '\n') recordCount += 1;
  }
  return recordCount;
}
