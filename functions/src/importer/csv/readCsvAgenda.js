import { quoteValue, stripHtml } from '../fields/text.js';
import { assertDayFirstDates } from './assertDayFirstDates.js';
import { findHeader } from './findHeader.js';
import { parseRecords } from './parseRecords.js';

function getIgnoredColumnWarnings({ line, values, indexByColumn }) {
  const usedIndexes = new Set(indexByColumn.values());
  return values
    .filter((value, index) => value.trim() && !usedIndexes.has(index))
    .map((value) => ({
      position: `line ${line}`,
      message: `column ${quoteValue(value)} was ignored.`,
    }));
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

function buildRow({ line, values }, header, maxCellCount) {
  const cells = {};
  header.indexByColumn.forEach((index, column) => (cells[column] = values[index]));
  // Data tools write a whole number as `101.0` when its column has an empty cell.
  cells.id &&= cells.id.replace(/^(\d+)[.,]0$/, '$1');
  cells.title &&= stripHtml(cells.title);
  cells.description &&= stripHtml(cells.description);
  const row = { position: `line ${line}`, cells };
  if (values.length <= maxCellCount) return row;

  const error =
    `the row has ${values.length} cells and the header ${header.values.length}. ` +
    `Put quotation marks around each value that contains ${JSON.stringify(header.delimiter)}.`;
  return { ...row, error, unalignedValues: values };
}

/** Returns the `{ rows, warnings }` of a table as a spreadsheet saves it. */
export function readCsvAgenda(fileText, { organiser }) {
  const text = fileText.replace(/\r\r?\n|\r/g, '\n');
  const header = findHeader(text, { organiser });
  const isRepeatedHeader = (values) =>
    header.values.every((value, index) => value === values[index]);
  const records = parseRecords(text, { delimiter: header.delimiter, firstLine: header.line + 1 });

  const maxCellCount = getMaxCellCount(header, records);
  const rows = records
    .filter(({ values }) => !isRepeatedHeader(values))
    .map((record) => buildRow(record, header, maxCellCount));
  assertDayFirstDates(rows);
  return { rows, warnings: getIgnoredColumnWarnings(header) };
}
