import { InputError } from '../../cli/InputError.js';
import { quoteValue } from '../fields/text.js';
import { mapColumns, normaliseHeaders } from './mapColumns.js';
import { parseRecords } from './parseRecords.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCHED_RECORD_COUNT = 30;
const SEARCHED_CHARACTER_COUNT = 8192;
const MIN_COLUMN_COUNT = 2;

function findMissingColumn(indexByColumn, { organiser, town }) {
  const hasColumn = (column) => indexByColumn.has(column);
  if (!hasColumn('title')) return '"title" column';
  if (!hasColumn('start')) return '"start" column';
  if (!hasColumn('town') && !['lat', 'lng'].every(hasColumn) && !town) {
    return '"town" column, nor "lat" and "lng", and --town NAME is not set';
  }
  if (!hasColumn('organiser') && !organiser) {
    return '"organiser" column, and --organiser NAME is not set';
  }
  return null;
}

function assertUsableHeader({ line, values, indexByColumn }, defaultCells) {
  const missingColumn = findMissingColumn(indexByColumn, defaultCells);
  if (missingColumn) throw new InputError(`The header at line ${line} has no ${missingColumn}.`);

  const headers = normaliseHeaders(values);
  for (const index of indexByColumn.values()) {
    if (headers.lastIndexOf(headers[index]) !== index) {
      throw new InputError(
        `The header at line ${line} has two columns named ${quoteValue(values[index])}. Rename one.`,
      );
    }
  }
}

/**
 * Returns `{ line, values, delimiter, indexByColumn }` for the record near the top that names the
 * most columns under any delimiter.
 */
export function findHeader(text, defaultCells) {
  const head = text.slice(0, SEARCHED_CHARACTER_COUNT);
  const [header] = DELIMITERS.filter((delimiter) => head.includes(delimiter))
    .flatMap((delimiter) =>
      parseRecords(head, { delimiter, shouldSkipErrors: true })
        .slice(0, SEARCHED_RECORD_COUNT)
        .filter(({ values }) => values.length >= MIN_COLUMN_COUNT)
        .map((record) => ({ ...record, delimiter, indexByColumn: mapColumns(record.values) })),
    )
    .sort((first, second) => second.indexByColumn.size - first.indexByColumn.size);

  if (!header || header.indexByColumn.size < MIN_COLUMN_COUNT) {
    throw new InputError(
      'The file has no header row. Add one that names at least the columns title, start and town.',
    );
  }
  assertUsableHeader(header, defaultCells);
  return header;
}
