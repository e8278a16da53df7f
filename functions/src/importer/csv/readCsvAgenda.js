import { assertRowCount } from '../assertRowCount.js';
import { quoteValue } from '../fields/text.js';
import { assertDayFirstDates } from './assertDayFirstDates.js';
import { buildRow } from './buildRow.js';
import { COLUMN_BY_HEADER } from './columnHeaders.js';
import { findHeader } from './findHeader.js';
import { normaliseHeaders } from './mapColumns.js';
import { countRecords, parseRecords } from './parseRecords.js';

function getIgnoredColumnWarnings({ line, values, indexByColumn }) {
  return normaliseHeaders(values).flatMap((header, index) => {
    const usedIndex = indexByColumn.get(COLUMN_BY_HEADER.get(header));
    if (usedIndex === index || !values[index]) return [];
    const cause = usedIndex === undefined ? '' : ` in favour of ${quoteValue(values[usedIndex])}`;
    const message = `column ${quoteValue(values[index])} was ignored${cause}.`;
    return [{ position: `line ${line}`, message }];
  });
}

/** Empty cells past the header are accepted only if every record has them. */
function getMaxCellCount(header, records) {
  const columnCount = header.values.length;
  const paddedCounts = records.map(({ values }) =>
    values.slice(columnCount).some(Boolean) ? Infinity : values.length,
  );
  const commonCount = paddedCounts.reduce((first, second) => Math.min(first, second), Infinity);
  return Number.isFinite(commonCount) ? Math.max(columnCount, commonCount) : columnCount;
}

/** Returns the `{ rows, warnings }` of a table as a spreadsheet saves it. */
export function readCsvAgenda(fileText, defaultCells) {
  const text = fileText.replace(/\r\r?\n|\r/g, '\n');
  const header = findHeader(text, defaultCells);
  const recordOptions = { delimiter: header.delimiter, firstLine: header.line + 1 };
  assertRowCount(countRecords(text, recordOptions));
  const records = parseRecords(text, recordOptions);

  const isRepeatedHeader = (values) =>
    header.values.every((value, index) => value === values[index]);
  const maxCellCount = getMaxCellCount(header, records);
  const rows = records
    .filter(({ values }) => !isRepeatedHeader(values))
    .map((record) => buildRow(record, header, maxCellCount));
  assertDayFirstDates(rows);
  return { rows, warnings: getIgnoredColumnWarnings(header) };
}
